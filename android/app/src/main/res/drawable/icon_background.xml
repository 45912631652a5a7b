<!-- Drawn by scripts/assets/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#1F4FA8" android:fillType="evenOdd" android:pathData="M0,0h108v108h-108v-108z" />
    </group>
</vector>
