<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup no longer stops the move to a new phone, which would carry the token along. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
