<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ambledoro</string>

    <!-- The words of src/locales/en/privacy.ts. A test holds the two equal. -->
    <string name="privacy_title">Privacy</string>
    <string name="privacy_keeps_heading">Your history stays with you</string>
    <string name="privacy_keeps">It is stored on this device. There is no account, advertising or cloud backup. Your figures go elsewhere only when you share a card, export a file or move to a new phone.</string>
    <string name="privacy_reads_heading">Steps and health data</string>
    <string name="privacy_reads">On a phone, Ambledoro counts your steps during a session. If you choose Apple Health or Health Connect as your step source, it asks to read your steps and distance there. It uses them for your sessions, daily goal, experience, badges and stats, and writes nothing back.</string>
    <string name="privacy_pad_heading">Your walking pad</string>
    <string name="privacy_pad">If you connect a pad, Ambledoro reads its speed, distance and steps over Bluetooth. It never controls the belt, and never uses your location.</string>
    <string name="privacy_crashes_heading">Crash reports</string>
    <string name="privacy_crashes">If the phone app crashes, a technical report may be sent to Bugsnag. It never holds your steps, labels, name or photo.</string>
    <string name="privacy_control_heading">How to stop</string>
    <string name="privacy_control">You can withdraw health access in the system’s settings at any time, and Ambledoro carries on with its built-in tracker. To erase what it has stored, open Profile, then Settings, then Reset all data.</string>
    <string name="privacy_close">Close</string>
</resources>
