<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/icon.svg, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.9"
        android:scaleY="1.9"
        android:translateX="31.2"
        android:translateY="31.2">
        <path
            android:pathData="M23,6 L13.5,15.5 L8.5,10.5 L1,18 M17,6 L23,6 L23,12"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
