<?xml version="1.0" encoding="utf-8"?>
<!-- The shape of src/components/BrandMark.jsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M2.5,32a29.5,29.5 0,1 0,59 0a29.5,29.5 0,1 0,-59 0z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4" />
    <path
        android:pathData="M9.5,32a22.5,22.5 0,1 0,45 0a22.5,22.5 0,1 0,-45 0z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="1.5" />
    <path
        android:pathData="M21,33l8,8l15,-17"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>
