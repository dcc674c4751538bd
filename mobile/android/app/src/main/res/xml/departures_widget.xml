<?xml version="1.0" encoding="utf-8"?>
<!-- The periodic update is a fallback: an alarm redraws the widget after each departure. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.timepoint.widget.WidgetConfigurationActivity"
    android:description="@string/widget_description"
    android:initialLayout="@layout/widget_departures"
    android:minWidth="250dp"
    android:minHeight="110dp"
    android:minResizeWidth="130dp"
    android:minResizeHeight="86dp"
    android:previewLayout="@layout/widget_departures"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen"
    android:widgetFeatures="reconfigurable|configuration_optional" />
