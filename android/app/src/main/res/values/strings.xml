<resources>
    <string name="app_name">Mendstep</string>
</resources>
