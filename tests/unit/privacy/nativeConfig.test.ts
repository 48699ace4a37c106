import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { beforeAll, expect, test } from 'vitest';

/** The manifest, plist and entitlements that a native build would get. */
function introspect(variant) {
  const output = execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { application, 'uses-permission': uses } = android.manifest.manifest;
  const named = (removed) =>
    uses.filter(({ $ }) => ($['tools:node'] === 'remove') === removed).map(({ $ }) => $['android:name'].split('.').at(-1));
  return { ...ios, application: application[0], kept: named(false), removed: named(true) };
}

let release;
beforeAll(() => void (release = introspect('')), 120_000);

test('by default Android gets no network, microphone or backup, whatever a library asks for', () => {
  expect(release.removed).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']));
  expect(release.kept.sort()).toEqual(['CAMERA', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  expect(release.application.$['android:allowBackup']).toBe('false');
});

test('iOS asks for the camera and photos only, and needs no push entitlement', () => {
  const asked = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(release.entitlements).toEqual({});
});

test('iOS has the scene manifest that a new Xcode needs, and Android never mirrors the screens', () => {
  const scenes = release.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scenes.map((scene) => scene.UISceneDelegateClassName)).toEqual(['EXExpoAppSceneDelegate']);
  expect(release.application.$['android:supportsRtl']).toBe('false');
});

test('only the development variant gets the network', () => {
  const development = introspect('development');
  expect(development.kept).toContain('INTERNET');
  expect(development.removed).toContain('RECORD_AUDIO');
});

test('lists and backups can be opened with the app', () => {
  const [backup] = release.infoPlist.UTExportedTypeDeclarations;
  expect(backup.UTTypeTagSpecification['public.filename-extension']).toEqual(['zaego']);
  expect(release.infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual(
    expect.arrayContaining([backup.UTTypeIdentifier, 'public.json', 'public.comma-separated-values-text']),
  );
  const data = release.application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
  expect(data.map(({ $ }) => $['android:mimeType'])).toEqual(expect.arrayContaining(['text/csv', 'application/octet-stream']));
});

test("the mark against iCloud backup goes once into Expo's own app delegate, before the app starts", async () => {
  const plugin = './plugins/withoutCloudBackup';
  expect((await import('../../../app.config')).default.plugins).toContain(plugin);
  const { appDelegate } = createRequire(`${process.cwd()}/`)(plugin)({}).mods.ios;
  const apply = async (contents) => (await appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;
  const template = execFileSync('tar', ['xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift']);
  const changed = await apply(String(template));
  expect(changed).toMatch(/didFinishLaunchingWithOptions[^}]*isExcludedFromBackup = true[^]*startReactNative/);
  expect(await apply(changed)).toBe(changed);

  const { withIosSceneSupport } = createRequire(`${process.cwd()}/`)(
    './node_modules/expo-build-properties/build/iosSceneSupport',
  );
  const scenes = withIosSceneSupport({ _internal: { projectRoot: process.cwd() } }, { ios: { enableSceneSupport: true } }).mods
    .ios;
  const both = await scenes.appDelegate({ modResults: { contents: changed, language: 'swift' }, modRequest: {} });
  expect(both.modResults.contents).toMatch(/ExpoReactNativeFactoryProvider[^]*isExcludedFromBackup = true/);
  await expect(apply('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
