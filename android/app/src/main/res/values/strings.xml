<resources>
    <string name="app_name">Arnika</string>
</resources>
