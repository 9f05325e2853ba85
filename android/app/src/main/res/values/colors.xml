<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/icons from src/theme.ts. -->
<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_text">#1A1A1A</color>
    <color name="app_secondary">#4F4F4F</color>
    <color name="app_accent">#00746A</color>
</resources>
