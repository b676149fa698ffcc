<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- An organization's private CA. The server's key is still checked against its pins. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
