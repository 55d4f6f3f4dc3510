<resources>
    <color name="launch_background">#15181b</color>
    <color name="accent">#5cb8ff</color>
</resources>
