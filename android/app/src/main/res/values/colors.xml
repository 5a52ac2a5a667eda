<resources>
    <color name="brand">#0E7BB0</color>
    <color name="background">#F8FAFC</color>
</resources>
