<!-- The light tokens of src/app/styles/theme.ts. -->
<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#00817B</color>
    <color name="text">#17171A</color>
    <color name="secondary_text">#6E6E75</color>
    <!-- Close to the divider token on the background of either theme. -->
    <color name="widget_column_line">#30808088</color>
    <color name="icon_background">#00817B</color>
</resources>
