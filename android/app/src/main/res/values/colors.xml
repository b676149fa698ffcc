<resources>
    <!-- The values of src/theme/colors.js. -->
    <color name="header_start">#1A1C22</color>
    <color name="header_end">#5A5C6A</color>
    <color name="primary">#1A1C22</color>
</resources>
