import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { LANGS } from '../../src/models/language';

const ROOT = join(__dirname, '../..');

/** The native projects as prebuild would write them. */
function introspect(variant) {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: ROOT, env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { _internal, ...config } = JSON.parse(json.toString());
  const { android, ios } = _internal.modResults;
  const permissions = (isBlocked) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  const byName = (items) => Object.fromEntries(items.map(({ $, _ }) => [$.name, _]));
  return {
    config,
    asked: permissions(false),
    blocked: permissions(true),
    application: android.manifest.manifest.application[0],
    strings: byName(android.strings.resources.string),
    theme: byName(android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme').item),
    ...ios,
  };
}

let release;
let development;
beforeAll(() => {
  release = introspect(undefined);
  development = introspect('development');
});

test('both variants adopt the scene life cycle, without which iOS 27 stops the app at launch', () => {
  for (const { infoPlist } of [release, development]) {
    expect(infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
      [expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' })],
    );
  }
});

describe('the default configuration', () => {
  test('asks Android only for audio settings, and iOS for nothing', () => {
    expect(release.asked).toEqual(['MODIFY_AUDIO_SETTINGS']);
    expect(Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(release.entitlements).toEqual({});
  });

  // Libraries add theirs only when Gradle merges the manifests, so being absent here is not enough.
  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ])('removes %s, whichever library asks for it', (permission) => {
    expect(release.blocked).toContain(permission);
  });

  test('plays no audio in the background', () => {
    expect(release.application.service).toBeUndefined();
    expect(release.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('fetches no updates', () => {
    const metadata = Object.fromEntries(
      release.application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    );
    expect(metadata['expo.modules.updates.ENABLED']).toBe('false');
    expect(metadata['expo.modules.updates.EXPO_UPDATE_URL']).toBeUndefined();
    expect(release.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(release.expoPlist.EXUpdatesURL).toBeUndefined();
  });

  test('stays left to right on an Arabic phone', () => {
    expect(release.strings.ExpoLocalization_supportsRTL).toBe('false');
    expect(release.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('tells iOS of every menu language', () => {
    expect(release.infoPlist.CFBundleLocalizations).toEqual(LANGS);
  });

  test("follows the phone's theme", () => {
    expect(release.strings.expo_system_ui_user_interface_style).toBe('automatic');
    expect(release.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test("lets the app's theme show through Android's navigation bar", () => {
    expect(release.theme['android:enforceNavigationBarContrast']).toBe('false');
    // Android 8 and 9 lack that attribute, so the library reads its own.
    expect(release.theme.expoEnforceNavigationBarContrast).toBe('false');
  });

  test("leaves the phone's backup on", () => {
    expect(release.application.$['android:allowBackup']).toBe('true');
  });

  test('has its own name, icon, adaptive icon and splash screen', () => {
    const { icon, android, plugins } = release.config;
    const [, splash] = plugins.find(([name]) => name === 'expo-splash-screen');
    const { foregroundImage, monochromeImage } = android.adaptiveIcon;
    const images = [icon, foregroundImage, monochromeImage, splash.image];
    expect(images.filter((image) => !existsSync(join(ROOT, image)))).toEqual([]);
    expect(release.strings.app_name).toBe('Arabic Vocabulary');
    expect(release.infoPlist.CFBundleDisplayName).toBe('Arabic Vocabulary');
  });
});

describe('the development variant', () => {
  test('is the only one that may reach Metro', () => {
    expect(development.asked).toEqual(expect.arrayContaining(['INTERNET']));
    expect(development.blocked).toEqual(release.blocked.filter((name) => name !== 'INTERNET'));
    expect([release, development].map(({ infoPlist }) => infoPlist.NSAppTransportSecurity)).toEqual([
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    ]);
  });

  test('installs beside the release, and leaves its progress alone', () => {
    expect(development.config.android.package).not.toBe(release.config.android.package);
    expect(development.config.ios.bundleIdentifier).not.toBe(release.config.ios.bundleIdentifier);
  });
});
