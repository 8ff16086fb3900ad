<!-- The picture in the launcher's widget picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="250dp"
    android:height="120dp"
    android:viewportWidth="250"
    android:viewportHeight="120">
    <path android:fillColor="@color/background" android:pathData="M20,0h210a20,20 0 0 1 20,20v80a20,20 0 0 1 -20,20h-210a20,20 0 0 1 -20,-20v-80a20,20 0 0 1 20,-20z" />
    <path android:fillColor="@color/text" android:pathData="M20,16h40a4,4 0 0 1 4,4v0a4,4 0 0 1 -4,4h-40a4,4 0 0 1 -4,-4v-0a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#1B74CF" android:pathData="M18,38h0a2,2 0 0 1 2,2v26a2,2 0 0 1 -2,2h-0a2,2 0 0 1 -2,-2v-26a2,2 0 0 1 2,-2z" />
    <path android:fillColor="@color/text" android:pathData="M32,42h96a4,4 0 0 1 4,4v0a4,4 0 0 1 -4,4h-96a4,4 0 0 1 -4,-4v-0a4,4 0 0 1 4,-4z" />
    <path android:fillColor="@color/widget_column_line" android:pathData="M31,57h50a3,3 0 0 1 3,3v0a3,3 0 0 1 -3,3h-50a3,3 0 0 1 -3,-3v-0a3,3 0 0 1 3,-3z" />
    <path android:fillColor="@color/accent" android:pathData="M210,49h20a4,4 0 0 1 4,4v0a4,4 0 0 1 -4,4h-20a4,4 0 0 1 -4,-4v-0a4,4 0 0 1 4,-4z" />
    <path android:fillColor="#B5DC5C" android:pathData="M18,76h0a2,2 0 0 1 2,2v26a2,2 0 0 1 -2,2h-0a2,2 0 0 1 -2,-2v-26a2,2 0 0 1 2,-2z" />
    <path android:fillColor="@color/text" android:pathData="M32,80h64a4,4 0 0 1 4,4v0a4,4 0 0 1 -4,4h-64a4,4 0 0 1 -4,-4v-0a4,4 0 0 1 4,-4z" />
    <path android:fillColor="@color/widget_column_line" android:pathData="M31,95h50a3,3 0 0 1 3,3v0a3,3 0 0 1 -3,3h-50a3,3 0 0 1 -3,-3v-0a3,3 0 0 1 3,-3z" />
    <path android:fillColor="@color/text" android:pathData="M210,87h20a4,4 0 0 1 4,4v0a4,4 0 0 1 -4,4h-20a4,4 0 0 1 -4,-4v-0a4,4 0 0 1 4,-4z" />
</vector>
