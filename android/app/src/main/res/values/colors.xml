<resources>
    <color name="background">#FAF6EE</color>
    <color name="accent">#0B5C5C</color>
    <color name="icon_background">#0B5C5C</color>
</resources>
