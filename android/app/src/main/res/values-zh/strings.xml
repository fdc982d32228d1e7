<resources>
    <string name="app_name">榫卯</string>
</resources>
