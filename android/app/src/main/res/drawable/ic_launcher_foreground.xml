<!-- The blocks of src/app/assets/mark.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.6875" android:scaleY="0.6875" android:translateX="21" android:translateY="21">
        <path android:fillColor="#F9D157" android:pathData="M22,17h8a5,5 0 0 1 5,5v26a5,5 0 0 1 -5,5h-8a5,5 0 0 1 -5,-5v-26a5,5 0 0 1 5,-5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M22,57h8a5,5 0 0 1 5,5v12a5,5 0 0 1 -5,5h-8a5,5 0 0 1 -5,-5v-12a5,5 0 0 1 5,-5z" />
        <path android:fillColor="#5AD8CE" android:pathData="M44,28h8a5,5 0 0 1 5,5v41a5,5 0 0 1 -5,5h-8a5,5 0 0 1 -5,-5v-41a5,5 0 0 1 5,-5z" />
        <path android:fillColor="#F7A6C4" android:pathData="M66,17h8a5,5 0 0 1 5,5v8a5,5 0 0 1 -5,5h-8a5,5 0 0 1 -5,-5v-8a5,5 0 0 1 5,-5z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.16" android:pathData="M66,39h8a5,5 0 0 1 5,5v30a5,5 0 0 1 -5,5h-8a5,5 0 0 1 -5,-5v-30a5,5 0 0 1 5,-5z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="2.5" android:strokeLineCap="round" android:pathData="M62.25 45.5V44A3.75 3.75 0 0 1 66 40.25H67.25M72.75 40.25H74A3.75 3.75 0 0 1 77.75 44V45.5M77.75 51V56.25M77.75 61.75V67M77.75 72.5V74A3.75 3.75 0 0 1 74 77.75H72.75M67.25 77.75H66A3.75 3.75 0 0 1 62.25 74V72.5M62.25 67V61.75M62.25 56.25V51" />
    </group>
</vector>
