<resources>
    <color name="window_background">#0A0E1A</color>
</resources>
