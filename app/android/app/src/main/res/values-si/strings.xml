<resources>
    <string name="app_name">තේ වගාකරු</string>
</resources>
