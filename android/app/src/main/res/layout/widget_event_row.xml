<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:paddingTop="7dp">

    <ImageView
        android:id="@+id/color_bar"
        android:layout_width="4dp"
        android:layout_height="32dp"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_color_bar" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="8dp"
        android:layout_weight="1"
        android:orientation="vertical">
        <TextView android:id="@+id/title" style="@style/WidgetTitle" />
        <TextView android:id="@+id/detail" style="@style/WidgetCaption" />
    </LinearLayout>

    <TextView android:id="@+id/time" style="@style/WidgetTitle" android:layout_marginStart="8dp" android:textSize="13sp" />
    <TextView
        android:id="@+id/now"
        style="@style/WidgetTitle"
        android:layout_marginStart="8dp"
        android:textColor="@color/accent"
        android:textSize="13sp" />
</LinearLayout>
