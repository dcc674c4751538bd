<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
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
</vector>
