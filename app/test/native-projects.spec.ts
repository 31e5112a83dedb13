import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parse } from 'plist';
import { describe, expect, it } from 'vitest';
import { BUILT_WITH_PUSH } from '#shared/push/push-names';
import config from '../../capacitor.config.json' with { type: 'json' };
import packageJson from '../../package.json' with { type: 'json' };

const read = (path: string) => readFileSync(path, 'utf8');
const all = (text: string, pattern: RegExp) => Array.from(text.matchAll(pattern), ([, found]) => found);
const plugins = Object.keys(packageJson.devDependencies).filter((name) =>
  /^@capacitor\/(?!android|ios|cli|core)|^capacitor-/.test(name),
);

describe('the Android project', () => {
  const manifest = read('app/android/app/src/main/AndroidManifest.xml');

  it('asks only for the network, location and notifications', () => {
    expect(all(manifest, /uses-permission android:name="android\.permission\.(\w+)"/g)).toEqual([
      'INTERNET',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'POST_NOTIFICATIONS',
    ]);
  });

  it('keeps the token out of backups and plain HTTP', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
    expect(read('app/android/app/src/main/res/xml/data_extraction_rules.xml')).toContain(
      '<exclude domain="sharedpref" />',
    );
  });

  it('explains itself on a WebView that is too old for the build', () => {
    expect(config.android.minWebViewVersion).toBe(119);
    expect(read(`app/public/${config.server.errorPath}`)).toContain('Android System WebView');
  });

  it('opens links to listings and deals', () => {
    expect(all(manifest, /android:scheme="(\w+)"/g)).toEqual(['https', 'kvadrat']);
    expect(all(manifest, /android:pathPrefix="(.+?)"/g)).toEqual(expect.arrayContaining(['/listings/', '/deals/']));
  });

  it('needs Firebase’s settings only in a build that will call it', () => {
    expect(read('app/android/app/build.gradle')).toContain(
      `/${BUILT_WITH_PUSH}').text.contains('android')) {\n    apply plugin: 'com.google.gms.google-services'`,
    );
    expect(manifest).toMatch(/"firebase_messaging_auto_init_enabled"\s+android:value="false"/);
  });

  it('has our id and every plugin', () => {
    expect(read('app/android/app/build.gradle')).toContain(`applicationId "${config.appId}"`);
    const linked = read('app/android/capacitor.settings.gradle');
    for (const plugin of plugins) expect(linked).toContain(`node_modules/${plugin}/android`);
  });
});

describe('the iOS project', () => {
  const info = parse(read('app/ios/App/App/Info.plist')) as Record<string, unknown>;
  const project = read('app/ios/App/App.xcodeproj/project.pbxproj');

  it('explains each permission in English and Russian', () => {
    const russian = read('app/ios/App/App/ru.lproj/InfoPlist.strings');
    const uses = ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd', 'LocationWhenInUse', 'LocationAlwaysAndWhenInUse'];
    const keys = uses.map((use) => `NS${use}UsageDescription`);
    expect(
      Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(keys.toSorted());
    for (const key of keys) {
      expect(info[key]).toMatch(/^[A-Z].{20,}\.$/);
      expect(russian).toMatch(new RegExp(`^"${key}" = "[А-Я].{20,}";$`, 'm'));
    }
  });

  it('declares no tracking, and its reasons for file times and defaults', () => {
    expect(parse(read('app/ios/App/App/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    });
  });

  it('hands a push token, or the failure to get one, to the plugin', () => {
    expect(all(read('app/ios/App/App/AppDelegate.swift'), /\.capacitorDid(\w+)ForRemoteNotifications/g)).toEqual([
      'Register',
      'FailToRegister',
    ]);
  });

  it('bundles those files, opens our links, and has our id and every plugin', () => {
    expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
    expect(project).toContain('/* InfoPlist.strings in Resources */,');
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${config.appId};`);
    expect(info).toMatchObject({ CFBundleURLTypes: [{ CFBundleURLSchemes: ['kvadrat'] }] });
    const linked = read('app/ios/App/CapApp-SPM/Package.swift');
    for (const plugin of plugins) expect(linked).toContain(`node_modules/${plugin}"`);
  });
});

it.each([
  [[], '--api needs'],
  [['--api', 'http://kvadrat.example'], 'https://'],
  [['--api', 'https://kvadrat.example/api'], 'without a path'],
])('the phone build refuses %j', (args, message) => {
  expect(() => execFileSync(process.execPath, ['scripts/phone.ts', ...args], { stdio: 'pipe' })).toThrow(message);
});
