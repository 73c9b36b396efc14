<resources>
    <string name="app_name">Checkup Guide</string>
</resources>
