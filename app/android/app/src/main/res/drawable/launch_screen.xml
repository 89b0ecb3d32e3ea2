<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/bar" />
    <item
        android:width="216dp"
        android:height="216dp"
        android:drawable="@drawable/emblem"
        android:gravity="center" />
</layer-list>
