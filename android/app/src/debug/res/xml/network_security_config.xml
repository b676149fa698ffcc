<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the file of src/main in debug builds, because Metro and the mock server use plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
