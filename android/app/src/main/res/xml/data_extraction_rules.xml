<?xml version="1.0" encoding="utf-8"?>
<!-- The rules of backup_rules.xml, from Android 12. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="install" />
        <exclude domain="file" path="datastore" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="install" />
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
