<resources>
    <color name="screen_background">#F6F3EE</color>
    <color name="accent">#B5432A</color>
</resources>
