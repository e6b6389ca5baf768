<resources>
    <string name="app_name">Wegwart</string>
</resources>
