<resources>
    <color name="splash_background">#0D47A1</color>
    <color name="app_background">#F3F6FA</color>
    <color name="primary">#1565C0</color>
</resources>
