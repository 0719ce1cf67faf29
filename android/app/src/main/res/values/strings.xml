<resources>
    <string name="app_name">Rallykin</string>
</resources>
