<resources>
    <color name="screen_background">#121110</color>
    <color name="accent">#F58E6B</color>
</resources>
