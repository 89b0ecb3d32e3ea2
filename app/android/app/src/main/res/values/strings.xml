<resources>
    <string name="app_name">Liquor Search</string>
</resources>
