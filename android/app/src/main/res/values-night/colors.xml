<!-- The dark tokens of src/app/styles/theme.ts. -->
<resources>
    <color name="background">#1E1E20</color>
    <color name="accent">#3CCFC5</color>
</resources>
