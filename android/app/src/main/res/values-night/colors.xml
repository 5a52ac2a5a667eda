<resources>
    <color name="background">#0A111C</color>
</resources>
