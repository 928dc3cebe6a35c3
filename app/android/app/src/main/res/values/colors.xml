<resources>
    <color name="band">#92DDF6</color>
    <color name="ground">#FFFFFF</color>
    <color name="ink">#003A60</color>
</resources>
