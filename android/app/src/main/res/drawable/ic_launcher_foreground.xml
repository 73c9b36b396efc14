<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M73.9,52 A20,20 0 1 1 60.8,35.2" android:strokeColor="#FAF6EE"
        android:strokeWidth="5.5" android:strokeLineCap="round" />
    <path android:pathData="M45,53.5 L52,60.5 L69.5,40.5" android:strokeColor="#F4C56A"
        android:strokeWidth="5.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
