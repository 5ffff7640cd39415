<resources>
    <color name="page">#111827</color>
</resources>
