<?xml version="1.0" encoding="utf-8"?>
<!-- Only the user database is included: not the dictionary copy, and not the tokens. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="user-data.sqlite" />
        <include domain="database" path="user-data.sqlite-journal" />
        <include domain="database" path="user-data.sqlite-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="user-data.sqlite" />
        <include domain="database" path="user-data.sqlite-journal" />
        <include domain="database" path="user-data.sqlite-wal" />
    </device-transfer>
</data-extraction-rules>
