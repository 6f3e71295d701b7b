<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <path android:pathData="M14.57,44.43 A19,19 0 1 1 41.43,44.43" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="5.5" />
    <path android:pathData="M4,25 H52 M28,36 L34,20.5" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="3.5" />
    <path android:pathData="M23.5,36 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0" android:fillColor="#FFFFFF" />
</vector>
