<resources>
    <string name="app_name">کاروان</string>
</resources>
