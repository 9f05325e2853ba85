<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ambledoro</string>

    <string name="privacy_title">Ambledoro and your health data</string>
    <string name="privacy_reads_heading">What it reads</string>
    <string name="privacy_reads">If you choose Health Connect as your step source, Ambledoro asks to read your steps and distance. It uses them for your sessions, daily goal, experience, badges and stats. It reads only while the app is open, and writes nothing to Health Connect.</string>
    <string name="privacy_keeps_heading">Where it stays</string>
    <string name="privacy_keeps">Your history is stored on this phone. There is no account, advertising or cloud backup. Your figures go elsewhere only when you share a card, export a backup or move to a new phone.\n\nIf the app crashes, a technical report may be sent to Bugsnag. It never holds your steps, name or photo.</string>
    <string name="privacy_control_heading">How to stop</string>
    <string name="privacy_control">You can withdraw access in Health Connect at any time, and Ambledoro carries on with its built-in tracker. To erase what it has stored, open Profile, then Settings, then Reset all data.</string>
    <string name="privacy_close">Close</string>
</resources>
