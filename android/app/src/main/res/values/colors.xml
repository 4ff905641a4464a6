<resources>
    <color name="bootsplash_background">#2f4630</color>
    <color name="accent">#b34a1f</color>
</resources>
