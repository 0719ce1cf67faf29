<!-- Written by npm run icons. -->
<resources>
    <color name="brand">#007B8E</color>
    <color name="action">#007B8E</color>
</resources>
