<resources>
    <string name="app_name">MacControlPad</string>
</resources>
