<resources>
    <!-- The window's background is also the launch screen, under the icon from Android 12. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/carbon</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/ground</item>
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/light_ground</item>
    </style>
</resources>
