<!-- allowBackup="false" does not cover device-to-device transfer on Android 12 and later. -->
<data-extraction-rules>
    <device-transfer>
        <!-- The alarm state refers to this device's clocks. -->
        <exclude
            domain="device_sharedpref"
            path="." />
    </device-transfer>
</data-extraction-rules>
