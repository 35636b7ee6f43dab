<resources>
    <string name="app_name">Mac Control Pad</string>
</resources>
