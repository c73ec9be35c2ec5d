// Reads the native projects that Expo generates. No Apple or Android SDK is needed, and nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

const ROOT = join(import.meta.dirname, '..');
const IOS = 'ios/InclusiveClassroom';
const ANDROID = 'android/app/src/main';
const copy = mkdtempSync(join(tmpdir(), 'inclusive-prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, 'apps/tablet', name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

it('asks Android for the network alone, and strikes out what libraries would add', () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  expect(found(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g)).toEqual(['INTERNET']);
  expect(found(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*"remove"/g)).toEqual(
    expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

it('explains the local network and photos on iOS, and asks for nothing else', () => {
  const info = read(`${IOS}/Info.plist`);
  expect(found(info, /<key>NS(\w+)UsageDescription</g)).toEqual(['LocalNetwork', 'PhotoLibrary']);
  expect(info).not.toContain('Allow $(PRODUCT_NAME)');
});

it('keeps saved items out of backups', () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_backups"');
  expect(read(`${ANDROID}/res/xml/no_backups.xml`)).toMatch(/<device-transfer>.*<exclude domain="file"/);
  expect(read(`${IOS}/AppDelegate.swift`)).toMatch(/"SQLite"[^]*isExcludedFromBackup = true[^]*startReactNative/);
});

it('refuses plain HTTP, and trusts a certificate that the school installs', () => {
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain('android:networkSecurityConfig="@xml/school_network"');
  expect(read(`${ANDROID}/res/xml/school_network.xml`)).toMatch(/<base-config cleartext\w+="false">[^]*src="user"/);
  expect(read(`${IOS}/Info.plist`)).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
});

it('declares to Apple that it tracks and collects nothing', () => {
  const manifest = read(`${IOS}/PrivacyInfo.xcprivacy`);
  expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false/);
  expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  expect(manifest).toContain('NSPrivacyAccessedAPICategoryFileTimestamp');
  expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain('PrivacyInfo.xcprivacy');
});

it('has an icon, and a splash for light and dark', () => {
  expect(readdirSync(join(copy, IOS, 'Images.xcassets/AppIcon.appiconset')).join()).toContain('1024x1024');
  expect(read(`${IOS}/SplashScreen.storyboard`)).toContain('SplashScreenLogo');
  expect(read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('ic_launcher_foreground');
  expect(read(`${ANDROID}/res/values/colors.xml`)).toMatch(/splashscreen_background">#F7F3EA/i);
  expect(read(`${ANDROID}/res/values-night/colors.xml`)).toMatch(/splashscreen_background">#1C1F1E/i);
});
