<resources>
    <string name="app_name">Kingpost</string>
</resources>
