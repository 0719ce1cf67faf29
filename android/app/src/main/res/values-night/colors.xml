<!-- Written by npm run icons. -->
<resources>
    <color name="brand">#0B4650</color>
    <color name="action">#66D9E8</color>
</resources>
