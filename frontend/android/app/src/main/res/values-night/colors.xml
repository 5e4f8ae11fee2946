<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#121212</color>
    <color name="accent">#A78BFA</color>
</resources>
