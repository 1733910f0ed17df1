<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="38"
    android:viewportHeight="38">
    <group android:translateX="-5" android:translateY="-5">
        <path
            android:pathData="M8,33L24,13L40,33ZM24,13V33M16,23L24,33L32,23"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
