<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:gravity="center_vertical"
    android:paddingBottom="4dp"
    android:paddingTop="4dp">

    <TextView android:id="@+id/heading" style="@style/WidgetCaption" android:textColor="@color/accent" />
    <TextView android:id="@+id/title" style="@style/WidgetTitle" />
    <TextView android:id="@+id/detail" style="@style/WidgetCaption" />
</LinearLayout>
