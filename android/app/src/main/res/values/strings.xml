<resources>
    <string name="app_name">Wortbiber</string>
</resources>
