<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#121316</color>
    <color name="ink">#F3F1EC</color>
    <color name="masculine">#82B1FF</color>
    <color name="feminine">#FF8A94</color>
    <color name="neuter">#62D28F</color>
</resources>
