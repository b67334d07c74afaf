<resources>
    <string name="app_name">Wortfarbe</string>
</resources>
