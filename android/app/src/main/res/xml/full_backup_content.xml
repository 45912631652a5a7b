<!-- Android 11 and earlier: the same choice as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
