<resources>
    <string name="app_name">Wrenchline</string>
</resources>
