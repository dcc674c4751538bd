<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg, without the launcher icon's margin. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group
        android:translateX="-26"
        android:translateY="-26">
        <path
            android:pathData="M30,68 H36.5 A8.5,8.5 0 0 0 42.5,65.5 L46.6,61.4 M61.4,46.6 L65.5,42.5 A8.5,8.5 0 0 1 71.5,40 H78"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M44,54 A10,10 0 1 0 64,54 A10,10 0 1 0 44,54 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
