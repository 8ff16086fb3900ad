<resources>
    <string name="app_name">Sketchweek</string>
</resources>
