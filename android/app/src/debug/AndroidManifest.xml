<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- A debug build loads its JavaScript from Metro. The release app makes no network request. -->
    <uses-permission android:name="android.permission.INTERNET" />

    <application android:usesCleartextTraffic="true" />
</manifest>
