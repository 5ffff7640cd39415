<resources>
    <color name="brand">#2563EB</color>
    <color name="page">#F9FAFB</color>
</resources>
