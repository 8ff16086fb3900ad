<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard">

    <LinearLayout android:layout_width="match_parent" android:layout_height="wrap_content">
        <TextView android:id="@+id/timetable_name" style="@style/WidgetTitle" android:maxEms="9" />
        <TextView
            android:id="@+id/caption"
            style="@style/WidgetCaption"
            android:layout_width="0dp"
            android:layout_marginStart="8dp"
            android:layout_weight="1"
            android:gravity="end"
            android:maxLines="2" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/day_labels"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginBottom="4dp"
        android:layout_marginTop="4dp" />

    <FrameLayout android:layout_width="match_parent" android:layout_height="0dp" android:layout_weight="1">
        <ImageView
            android:id="@+id/grid"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:scaleType="fitXY" />
        <TextView
            android:id="@+id/message"
            style="@style/WidgetCaption"
            android:layout_gravity="center"
            android:background="@color/background"
            android:gravity="center"
            android:maxLines="2"
            android:padding="4dp"
            android:textSize="13sp" />
    </FrameLayout>
</LinearLayout>
