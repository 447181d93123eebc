<resources>
    <string name="app_name">Orderfolio</string>
</resources>
