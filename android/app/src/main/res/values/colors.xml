<resources>
    <color name="ground">#FBFAF6</color>
    <color name="carbon">#1F4FA8</color>
    <bool name="light_ground">true</bool>
</resources>
