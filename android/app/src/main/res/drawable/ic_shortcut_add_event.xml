<!-- src/app/assets/icons/add.svg on a circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="1920"
    android:viewportHeight="1920">
    <path android:fillColor="@color/icon_background" android:pathData="M80,960a880,880 0 1 0 1760,0a880,880 0 1 0 -1760,0z" />
    <group android:translateX="480" android:translateY="1440">
        <path android:fillColor="#FFFFFF" android:pathData="M450-450H230q-12.75 0-21.37-8.68-8.63-8.67-8.63-21.5 0-12.82 8.63-21.32 8.62-8.5 21.37-8.5h220v-220q0-12.75 8.68-21.38 8.67-8.62 21.5-8.62 12.82 0 21.32 8.62 8.5 8.63 8.5 21.38v220h220q12.75 0 21.38 8.68 8.62 8.67 8.62 21.5 0 12.82-8.62 21.32-8.63 8.5-21.38 8.5H510v220q0 12.75-8.68 21.37-8.67 8.63-21.5 8.63-12.82 0-21.32-8.63-8.5-8.62-8.5-21.37v-220Z" />
    </group>
</vector>
