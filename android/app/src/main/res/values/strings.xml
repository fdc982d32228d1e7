<resources>
    <string name="app_name">Mortise</string>
</resources>
