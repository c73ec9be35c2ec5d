// Keeps what people save out of cloud backups and transfers to another device.
const { withAndroidManifest, withAppDelegate, AndroidConfig } = require('expo/config-plugins');
const { withAndroidXml } = require('./android-xml');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('');

// From Android 12, allowBackup="false" no longer stops a transfer between devices.
const RULES = `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>`;

const START = '    let delegate = ReactNativeDelegate()';
const EXCLUDE_DATABASE = `    // expo-sqlite's folder. The mark covers whatever is later put in it.
    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(noBackup)

`;

const onAndroid = (config) =>
  withAndroidManifest(withAndroidXml(config, 'no_backups', RULES), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backups';
    return mod;
  });

const onIos = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(START))
      throw new Error('AppDelegate.swift has changed shape. Update plugins/no-backups.js.');
    mod.modResults.contents = contents.replace(EXCLUDE_DATABASE, '').replace(START, EXCLUDE_DATABASE + START);
    return mod;
  });

module.exports = (config) => onIos(onAndroid(config));
