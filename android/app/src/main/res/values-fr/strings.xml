<resources>
    <string name="app_name">Guide de dépistage</string>
</resources>
