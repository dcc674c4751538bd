<resources>
    <string name="app_name">Timepoint</string>
    <string name="countdown_channel">Departure countdowns</string>
    <string name="countdown_departed">Departed</string>
    <string name="widget_arrives">Arrives</string>
    <string name="widget_choose_stop">Choose a stop</string>
    <string name="widget_description">The next buses from a favourite stop.</string>
    <string name="widget_done">Done</string>
    <string name="widget_empty">Open the app and mark a stop as a favourite.</string>
    <string name="widget_expired">Open the app to update departures.</string>
    <string name="widget_name">Departures</string>
    <string name="widget_tomorrow">tomorrow</string>
</resources>
