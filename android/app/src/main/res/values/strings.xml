<resources>
    <string name="app_name">Marginbook</string>
</resources>
