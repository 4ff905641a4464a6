<resources>
    <color name="accent">#f0905f</color>
</resources>
