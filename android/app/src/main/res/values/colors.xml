<resources>
    <color name="accent">#CC0000</color>
    <color name="surface">#FFFFFF</color>
</resources>
