<resources>
    <string name="app_name">Resume Job Tracker</string>
</resources>
