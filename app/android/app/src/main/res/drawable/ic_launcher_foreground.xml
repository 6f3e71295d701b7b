<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:pathData="M18.57,48.43 A19,19 0 1 1 45.43,48.43" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="5.5" />
        <path android:pathData="M8,29 H56" android:strokeColor="@color/brand" android:strokeLineCap="round" android:strokeWidth="7" />
        <path android:pathData="M8,29 H56" android:strokeColor="#FFC94D" android:strokeLineCap="round" android:strokeWidth="3" />
        <path android:pathData="M32,40 L38,24.5" android:strokeColor="@color/brand" android:strokeLineCap="round" android:strokeWidth="7" />
        <path android:pathData="M32,40 L38,24.5" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="3.5" />
        <path android:pathData="M27.5,40 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0" android:fillColor="#FFFFFF" />
    </group>
</vector>
