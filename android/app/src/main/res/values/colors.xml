<!-- The light tokens of src/app/styles/theme.ts. -->
<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#00817B</color>
    <color name="icon_background">#00817B</color>
</resources>
