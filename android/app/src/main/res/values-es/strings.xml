<resources>
    <string name="app_name">Reloj de ajedrez</string>
</resources>
