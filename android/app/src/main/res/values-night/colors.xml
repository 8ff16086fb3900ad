<!-- The dark tokens of src/app/styles/theme.ts. -->
<resources>
    <color name="background">#1E1E20</color>
    <color name="accent">#3CCFC5</color>
    <color name="text">#F5F5F6</color>
    <color name="secondary_text">#A8A8AE</color>
</resources>
