<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard">

    <LinearLayout android:layout_width="match_parent" android:layout_height="wrap_content">
        <TextView style="@style/WidgetTitle" android:text="@string/widget_today" />
        <TextView
            android:id="@+id/timetable_name"
            style="@style/WidgetCaption"
            android:layout_width="0dp"
            android:layout_marginStart="8dp"
            android:layout_weight="1"
            android:gravity="end" />
    </LinearLayout>

    <TextView
        android:id="@+id/message"
        style="@style/WidgetCaption"
        android:layout_marginTop="4dp"
        android:maxLines="2"
        android:textSize="13sp" />

    <LinearLayout
        android:id="@+id/rows"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical" />
</LinearLayout>
