<resources>
    <string name="app_name" translatable="false">Orderfolio</string>
</resources>
