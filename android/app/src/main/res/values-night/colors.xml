<resources>
    <color name="splash_background">#0A2347</color>
    <color name="app_background">#0D141D</color>
    <color name="primary">#7DB9F7</color>
</resources>
