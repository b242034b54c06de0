<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: data is copied only in a phone-to-phone transfer. -->
<full-backup-content>
  <include domain="root" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="sharedpref" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="external" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
