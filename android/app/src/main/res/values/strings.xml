<resources>
    <string name="app_name">Chess Clock</string>
</resources>
