<resources>
    <string name="app_name">Grill Timer</string>
    <string name="alarm_channel_name">Alarms</string>
    <string name="alarm_channel_description">Tells you when to flip food and when it is ready</string>
    <string name="status_channel_name">Countdown</string>
    <string name="status_channel_description">Shows the time to the next alarm</string>
    <string name="alarm_ringing">Alarm ringing</string>
    <string name="silence">Silence</string>
</resources>
