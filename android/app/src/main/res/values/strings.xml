<resources>
    <string name="app_name">Dojang</string>
</resources>
