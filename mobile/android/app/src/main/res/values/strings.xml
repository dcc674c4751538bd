<resources>
    <string name="app_name">Timepoint</string>
</resources>
