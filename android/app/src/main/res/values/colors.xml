<resources>
    <color name="app_background">#120E0C</color>
    <color name="app_accent">#FF7A2F</color>
</resources>
