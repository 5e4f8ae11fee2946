<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#F8F8F8</color>
    <color name="accent">#4663E6</color>
</resources>
