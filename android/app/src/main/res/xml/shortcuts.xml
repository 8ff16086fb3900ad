<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_today"
        android:shortcutId="today"
        android:shortcutShortLabel="@string/shortcut_today">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sketchweek://today"
            android:targetClass="app.sketchweek.ShortcutActivity"
            android:targetPackage="app.sketchweek" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_add_event"
        android:shortcutId="add_event"
        android:shortcutShortLabel="@string/shortcut_add_event">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sketchweek://add-event"
            android:targetClass="app.sketchweek.ShortcutActivity"
            android:targetPackage="app.sketchweek" />
    </shortcut>
</shortcuts>
