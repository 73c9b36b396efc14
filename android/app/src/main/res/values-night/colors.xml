<resources>
    <color name="background">#111A1A</color>
    <color name="accent">#7FD6CE</color>
</resources>
