<!-- The picture in the launcher's widget picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="150dp"
    android:height="64dp"
    android:viewportWidth="150"
    android:viewportHeight="64">
    <path android:fillColor="@color/background" android:pathData="M20,0h110a20,20 0 0 1 20,20v24a20,20 0 0 1 -20,20h-110a20,20 0 0 1 -20,-20v-24a20,20 0 0 1 20,-20z" />
    <path android:fillColor="@color/accent" android:pathData="M19,14h58a3,3 0 0 1 3,3v0a3,3 0 0 1 -3,3h-58a3,3 0 0 1 -3,-3v-0a3,3 0 0 1 3,-3z" />
    <path android:fillColor="@color/text" android:pathData="M20,28h88a4,4 0 0 1 4,4v0a4,4 0 0 1 -4,4h-88a4,4 0 0 1 -4,-4v-0a4,4 0 0 1 4,-4z" />
    <path android:fillColor="@color/widget_column_line" android:pathData="M19,44h38a3,3 0 0 1 3,3v0a3,3 0 0 1 -3,3h-38a3,3 0 0 1 -3,-3v-0a3,3 0 0 1 3,-3z" />
</vector>
