<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/label"
    style="@style/WidgetDayLabel"
    android:textColor="@color/accent"
    android:textStyle="bold" />
