<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#121316</color>
    <color name="ink">#F3F1EC</color>
</resources>
