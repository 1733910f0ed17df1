<resources>
    <color name="background">#0F172A</color>
</resources>
