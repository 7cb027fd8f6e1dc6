<resources>
    <string name="app_name">Pilotlight</string>
</resources>
