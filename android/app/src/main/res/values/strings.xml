<resources>
    <string name="app_name">Wardiya</string>
</resources>
