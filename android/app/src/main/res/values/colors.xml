<resources>
    <color name="brand_background">#000000</color>
    <color name="accent">#2A7531</color>
</resources>
