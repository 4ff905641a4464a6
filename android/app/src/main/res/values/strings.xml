<resources>
    <string name="app_name">Larderly</string>
</resources>
