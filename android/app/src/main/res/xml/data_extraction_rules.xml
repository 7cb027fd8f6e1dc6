<?xml version="1.0" encoding="utf-8"?>
<!-- Since Android 12, allowBackup="false" doesn't stop a transfer to a new phone,
     which would copy the session without its Keystore key. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
