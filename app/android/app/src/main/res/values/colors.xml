<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="action">#1F4FD8</color>
</resources>
