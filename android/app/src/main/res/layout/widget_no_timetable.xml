<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:gravity="center"
    android:paddingBottom="4dp"
    android:paddingTop="4dp">

    <TextView
        style="@style/WidgetCaption"
        android:gravity="center"
        android:maxLines="3"
        android:text="@string/widget_no_timetable"
        android:textSize="13sp" />
</LinearLayout>
