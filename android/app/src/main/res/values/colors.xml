<resources>
    <color name="brand">#047857</color>
    <color name="window_background">#FAFAFA</color>
</resources>
