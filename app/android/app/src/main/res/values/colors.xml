<resources>
    <color name="brand">#0066B2</color>
    <color name="page">#EAF1F0</color>
</resources>
