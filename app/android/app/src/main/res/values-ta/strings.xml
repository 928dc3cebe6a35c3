<resources>
    <string name="app_name">தேயிலைச் செய்கையாளர்</string>
</resources>
