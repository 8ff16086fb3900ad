<!-- A color filter replaces the white with the color of the event. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="2dp" />
    <solid android:color="#FFFFFF" />
</shape>
