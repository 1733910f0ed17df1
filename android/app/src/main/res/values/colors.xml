<resources>
    <color name="brand">#2563EB</color>
    <color name="background">#FAFBFC</color>
</resources>
