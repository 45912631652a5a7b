<resources>
    <color name="ground">#10141C</color>
    <color name="carbon">#AEC6FF</color>
    <bool name="light_ground">false</bool>
</resources>
