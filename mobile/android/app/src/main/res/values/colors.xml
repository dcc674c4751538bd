<resources>
    <color name="accent">#0A7F58</color>
    <color name="background">#EEF2F0</color>
    <color name="icon_background">#0A7F58</color>
    <color name="launch_background">#0A7F58</color>
    <color name="launch_mark">#FFFFFF</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#18211D</color>
    <color name="text_secondary">#59635E</color>
</resources>
