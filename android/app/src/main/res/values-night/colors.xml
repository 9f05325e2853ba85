<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/icons from src/theme.ts. -->
<resources>
    <color name="app_background">#000000</color>
    <color name="app_text">#FFFFFF</color>
    <color name="app_secondary">#AAAAAA</color>
    <color name="app_accent">#1FF0CF</color>
</resources>
