<!-- Drawn by scripts/assets/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp" android:height="72dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="#1F4FA8" android:fillType="evenOdd" android:pathData="M34,18h40a16,16 0 0 1 16,16v40a16,16 0 0 1 -16,16h-40a16,16 0 0 1 -16,-16v-40a16,16 0 0 1 16,-16z" />
        <path android:fillColor="#FFB82E" android:fillType="evenOdd" android:pathData="M62,33h8a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-8a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FBFAF6" android:fillType="evenOdd" android:pathData="M37.5,38h9a1.5,1.5 0 0 1 1.5,1.5v0a1.5,1.5 0 0 1 -1.5,1.5h-9a1.5,1.5 0 0 1 -1.5,-1.5v0a1.5,1.5 0 0 1 1.5,-1.5z" />
        <path android:fillColor="#FBFAF6" android:fillType="evenOdd" android:pathData="M32,42.5h44a5,5 0 0 1 5,5v20a5,5 0 0 1 -5,5h-44a5,5 0 0 1 -5,-5v-20a5,5 0 0 1 5,-5zM41.5,47h0a10.5,10.5 0 0 1 10.5,10.5v0a10.5,10.5 0 0 1 -10.5,10.5h0a10.5,10.5 0 0 1 -10.5,-10.5v0a10.5,10.5 0 0 1 10.5,-10.5zM66.5,47h0a10.5,10.5 0 0 1 10.5,10.5v0a10.5,10.5 0 0 1 -10.5,10.5h0a10.5,10.5 0 0 1 -10.5,-10.5v0a10.5,10.5 0 0 1 10.5,-10.5z" />
        <path android:fillColor="#FBFAF6" android:fillType="evenOdd" android:pathData="M40.5,57.5L40.5,50.5A1,1 0 0 1 42.5,50.5L42.5,57.5A1,1 0 0 1 40.5,57.5z" />
        <path android:fillColor="#FBFAF6" android:fillType="evenOdd" android:pathData="M42,56.63L46.33,59.13A1,1 0 0 1 45.33,60.87L41,58.37A1,1 0 0 1 42,56.63z" />
        <path android:fillColor="#FBFAF6" android:fillType="evenOdd" android:pathData="M65.79,58.21L60.84,53.26A1,1 0 0 1 62.26,51.84L67.21,56.79A1,1 0 0 1 65.79,58.21z" />
        <path android:fillColor="#FBFAF6" android:fillType="evenOdd" android:pathData="M66,56.63L70.33,54.13A1,1 0 0 1 71.33,55.87L67,58.37A1,1 0 0 1 66,56.63z" />
    </group>
</vector>
