<resources>
    <color name="primary">#B3C3FF</color>
    <color name="window_background">#0A1128</color>
</resources>
