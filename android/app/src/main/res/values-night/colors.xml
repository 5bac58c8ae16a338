<resources>
    <color name="accent">#62C268</color>
</resources>
