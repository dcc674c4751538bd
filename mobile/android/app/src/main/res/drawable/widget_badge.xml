<?xml version="1.0" encoding="utf-8"?>
<!-- A colour filter gives it the route's colour. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@android:color/white" />
    <corners android:radius="8dp" />
</shape>
