<resources>
    <string name="app_name">TravelDayTracker</string>
</resources>
