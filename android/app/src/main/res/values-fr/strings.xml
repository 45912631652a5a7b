<resources>
    <string name="app_name">Pendule d’échecs</string>
</resources>
