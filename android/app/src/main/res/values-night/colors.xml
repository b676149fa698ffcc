<resources>
    <color name="primary">#F3F4F6</color>
</resources>
