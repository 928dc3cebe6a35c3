<resources>
    <string name="app_name">Tea Grower</string>
</resources>
