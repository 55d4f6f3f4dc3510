<resources>
    <color name="launch_background">#edf2f5</color>
    <color name="accent">#0868c8</color>
    <color name="icon_background">#ffffff</color>
</resources>
