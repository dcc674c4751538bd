<resources>
    <color name="accent">#44C391</color>
    <color name="background">#14171A</color>
    <color name="launch_background">#14171A</color>
    <color name="launch_mark">#44C391</color>
    <color name="surface">#1B2023</color>
    <color name="text">#EEF1F0</color>
    <color name="text_secondary">#A8B0AD</color>
</resources>
