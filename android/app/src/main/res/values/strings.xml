<resources>
    <string name="app_name">Travel Day Tracker</string>
</resources>
