<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/header_start" />
        </shape>
    </item>
    <item
        android:bottom="8dp"
        android:drawable="@drawable/brand_mark"
        android:left="8dp"
        android:right="8dp"
        android:top="8dp" />
</layer-list>
