<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M8,33L24,13L40,33ZM24,13V33M16,23L24,33L32,23"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
