<resources>
    <string name="app_name">Kempt</string>
</resources>
