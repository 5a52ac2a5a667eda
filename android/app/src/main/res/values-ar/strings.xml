<resources>
    <string name="app_name">وردية</string>
</resources>
