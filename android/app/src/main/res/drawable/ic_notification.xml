<!-- The blocks of src/app/assets/mark.svg. The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M3.5,2h2.5a1.5,1.5 0 0 1 1.5,1.5v8.5a1.5,1.5 0 0 1 -1.5,1.5h-2.5a1.5,1.5 0 0 1 -1.5,-1.5v-8.5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M3.5,15h2.5a1.5,1.5 0 0 1 1.5,1.5v4a1.5,1.5 0 0 1 -1.5,1.5h-2.5a1.5,1.5 0 0 1 -1.5,-1.5v-4a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M10.75,5.5h2.5a1.5,1.5 0 0 1 1.5,1.5v13.5a1.5,1.5 0 0 1 -1.5,1.5h-2.5a1.5,1.5 0 0 1 -1.5,-1.5v-13.5a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M18,2h2.5a1.5,1.5 0 0 1 1.5,1.5v3a1.5,1.5 0 0 1 -1.5,1.5h-2.5a1.5,1.5 0 0 1 -1.5,-1.5v-3a1.5,1.5 0 0 1 1.5,-1.5z" />
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.5" android:pathData="M18,9.5h2.5a1.5,1.5 0 0 1 1.5,1.5v9.5a1.5,1.5 0 0 1 -1.5,1.5h-2.5a1.5,1.5 0 0 1 -1.5,-1.5v-9.5a1.5,1.5 0 0 1 1.5,-1.5z" />
</vector>
