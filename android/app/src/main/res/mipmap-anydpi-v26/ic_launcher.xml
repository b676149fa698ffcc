<?xml version="1.0" encoding="utf-8"?>
<!-- The insets leave 48 of 108 dp for the mark, inside the 66 dp that every mask shows. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/icon_background" />
    <foreground>
        <inset android:drawable="@drawable/brand_mark" android:inset="27.8%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/brand_mark" android:inset="27.8%" />
    </monochrome>
</adaptive-icon>
