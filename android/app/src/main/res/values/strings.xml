<resources>
    <string name="app_name" translatable="false">Sonda</string>
</resources>
