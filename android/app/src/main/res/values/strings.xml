<resources>
    <string name="app_name">Vestige</string>
</resources>
