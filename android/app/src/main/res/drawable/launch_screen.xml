<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="24dp" />
        </shape>
    </item>
    <item android:width="144dp" android:height="144dp" android:gravity="center" android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
