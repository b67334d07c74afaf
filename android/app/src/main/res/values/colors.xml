<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The launcher icon's background, which has no dark variant. -->
    <color name="icon_background">#F8F6F1</color>

    <color name="window_background">#F8F6F1</color>
    <color name="ink">#1B1A17</color>
    <color name="masculine">#1F5FD6</color>
    <color name="feminine">#CE2438</color>
    <color name="neuter">#147A3E</color>
</resources>
