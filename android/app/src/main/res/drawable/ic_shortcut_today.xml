<!-- src/app/assets/icons/calendar_today.svg on a circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="1920"
    android:viewportHeight="1920">
    <path android:fillColor="@color/icon_background" android:pathData="M80,960a880,880 0 1 0 1760,0a880,880 0 1 0 -1760,0z" />
    <group android:translateX="480" android:translateY="1440">
        <path android:fillColor="#FFFFFF" android:pathData="M180-80q-24 0-42-18t-18-42v-620q0-24 18-42t42-18h65v-28q0-13.6 9-22.8 9-9.2 23.02-9.2t23.5 9.2Q310-861.6 310-848v28h340v-28q0-13.6 9-22.8 9-9.2 23.02-9.2t23.5 9.2Q715-861.6 715-848v28h65q24 0 42 18t18 42v620q0 24-18 42t-42 18H180Zm0-60h600v-430H180v430Zm0-490h600v-130H180v130Zm0 0v-130 130Z" />
    </group>
</vector>
