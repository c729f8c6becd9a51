<resources>
    <string name="app_name">GrillTimer</string>
</resources>
