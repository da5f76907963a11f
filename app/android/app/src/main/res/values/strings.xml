<resources>
    <string name="app_name">Steka</string>
</resources>
