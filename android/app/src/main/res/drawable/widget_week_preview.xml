<!-- The picture in the launcher's widget picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="250dp"
    android:height="250dp"
    android:viewportWidth="250"
    android:viewportHeight="250">
    <path android:fillColor="@color/background" android:pathData="M20,0h210a20,20 0 0 1 20,20v210a20,20 0 0 1 -20,20h-210a20,20 0 0 1 -20,-20v-210a20,20 0 0 1 20,-20z" />
    <path android:fillColor="@color/text" android:pathData="M20,18h88a4,4 0 0 1 4,4v0a4,4 0 0 1 -4,4h-88a4,4 0 0 1 -4,-4v-0a4,4 0 0 1 4,-4z" />
    <path android:fillColor="@color/widget_column_line" android:pathData="M29,40h16a2,2 0 0 1 2,2v0a2,2 0 0 1 -2,2h-16a2,2 0 0 1 -2,-2v-0a2,2 0 0 1 2,-2z" />
    <path android:fillColor="@color/widget_column_line" android:pathData="M73,40h16a2,2 0 0 1 2,2v0a2,2 0 0 1 -2,2h-16a2,2 0 0 1 -2,-2v-0a2,2 0 0 1 2,-2z" />
    <path android:fillColor="@color/accent" android:pathData="M117,40h16a2,2 0 0 1 2,2v0a2,2 0 0 1 -2,2h-16a2,2 0 0 1 -2,-2v-0a2,2 0 0 1 2,-2z" />
    <path android:fillColor="@color/widget_column_line" android:pathData="M161,40h16a2,2 0 0 1 2,2v0a2,2 0 0 1 -2,2h-16a2,2 0 0 1 -2,-2v-0a2,2 0 0 1 2,-2z" />
    <path android:fillColor="@color/widget_column_line" android:pathData="M205,40h16a2,2 0 0 1 2,2v0a2,2 0 0 1 -2,2h-16a2,2 0 0 1 -2,-2v-0a2,2 0 0 1 2,-2z" />
    <path android:fillColor="#1B74CF" android:pathData="M20,62h34a4,4 0 0 1 4,4v28a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-28a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#B5DC5C" android:pathData="M20,148h34a4,4 0 0 1 4,4v26a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-26a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#F7A6C4" android:pathData="M20,204h34a4,4 0 0 1 4,4v24a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-24a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#F9A254" android:pathData="M64,82h34a4,4 0 0 1 4,4v28a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-28a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#F9D157" android:pathData="M64,166h34a4,4 0 0 1 4,4v28a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-28a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#1B74CF" android:pathData="M108,62h34a4,4 0 0 1 4,4v28a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-28a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#B5DC5C" android:pathData="M108,148h34a4,4 0 0 1 4,4v36a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-36a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#F9A254" android:pathData="M152,82h34a4,4 0 0 1 4,4v28a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-28a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#5AD8CE" android:pathData="M152,204h34a4,4 0 0 1 4,4v16a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-16a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#D5384E" android:pathData="M196,54h34a4,4 0 0 1 4,4v26a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-26a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#5650C9" android:pathData="M196,176h34a4,4 0 0 1 4,4v38a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4v-38a4,4 0 0 1 4,-4z" />
</vector>
