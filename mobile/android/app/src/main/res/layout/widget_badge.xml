<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="36dp"
    android:layout_height="24dp"
    android:layout_marginEnd="8dp">

    <ImageView
        android:id="@+id/widget_badge_fill"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_badge" />

    <!-- In dp, because the badge does not grow with the font scale. -->
    <TextView
        android:id="@+id/widget_badge_text"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:gravity="center"
        android:maxLines="1"
        android:textSize="12dp"
        android:textStyle="bold" />
</FrameLayout>
