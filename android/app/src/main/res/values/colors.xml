<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper">#F8F6F1</color>
    <color name="window_background">@color/paper</color>
    <color name="ink">#1B1A17</color>
</resources>
