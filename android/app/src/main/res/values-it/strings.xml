<resources>
    <string name="app_name">Orologio scacchi</string>
</resources>
