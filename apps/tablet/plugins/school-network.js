// Android apps ignore the certificates that a school installs unless they opt in. Plain HTTP is for development alone.
const { withAndroidManifest, AndroidConfig } = require('expo/config-plugins');
const { withAndroidXml } = require('./android-xml');

const RULES = `<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors><certificates src="system" /><certificates src="user" /></trust-anchors>
  </base-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
  </domain-config>
</network-security-config>`;

module.exports = (config) =>
  withAndroidManifest(withAndroidXml(config, 'school_network', RULES), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/school_network';
    return mod;
  });
