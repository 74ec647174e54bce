<resources>
    <string name="app_name">Karwan</string>
</resources>
