<resources>
    <color name="ground">#EEF2FF</color>
    <color name="title">#2563EB</color>
    <color name="gold">#F5C97A</color>
</resources>
