<?xml version="1.0" encoding="utf-8"?>
<!-- Records move to a new phone; the install id and the keystore's tokens do not. Up to Android 11. -->
<full-backup-content>
    <exclude domain="file" path="install" />
    <exclude domain="file" path="datastore" />
</full-backup-content>
