<resources>
    <color name="accent">#44C391</color>
    <color name="background">#14171A</color>
    <color name="launch_background">#14171A</color>
    <color name="launch_mark">#44C391</color>
</resources>
