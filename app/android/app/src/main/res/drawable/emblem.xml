<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M31 50.5a19.5 19.5 0 1 0 39 0a19.5 19.5 0 1 0 -39 0z" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="4.5" />
    <path android:pathData="M66 66L74.5 74.5" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="7" />
    <path android:pathData="M48.2 36.5h4.6v7c0 2.6 3.7 3.2 3.7 7v10.5a2 2 0 0 1 -2 2h-8a2 2 0 0 1 -2 -2v-10.5c0 -3.8 3.7 -4.4 3.7 -7zM46.5 52.5v5.5h8v-5.5z" android:fillColor="#efb534" />
</vector>
