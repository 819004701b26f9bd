import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runCli } from './runCli';

// Introspection runs every config plugin over prebuild's template and writes no file.
const config = runCli('expo', ['config', '--type', 'introspect']);
const androidManifest = config._internal.modResults.android.manifest.manifest;

function resolveExpoModules(platform: string) {
  return runCli('expo-modules-autolinking', ['resolve', '--platform', platform]).modules;
}

async function readAndroidLibraryPermissions() {
  const { dependencies } = runCli('expo-modules-autolinking', [
    'react-native-config',
    '--platform',
    'android',
  ]);
  const projects = [
    ...resolveExpoModules('android').flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.keys(dependencies).flatMap((name) => dependencies[name].platforms.android ?? []),
  ];
  const manifests = await Promise.all(
    projects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}

describe('iOS', () => {
  test('has a specific purpose string for each permission that the app uses, and no other', () => {
    const purposes = Object.entries(config.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photograph a bite'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photo that you choose'),
      NSUserTrackingUsageDescription: expect.stringContaining('advertising identifier'),
      // expo-dev-launcher removes its own description from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has no entitlement', () => {
    expect(config.ios.entitlements).toEqual({});
  });

  test('declares the uploaded data in the privacy manifest', () => {
    const dataTypes = config.ios.privacyManifests.NSPrivacyCollectedDataTypes;

    expect(dataTypes.map((entry) => entry.NSPrivacyCollectedDataType)).toEqual([
      'NSPrivacyCollectedDataTypePhotosorVideos',
      'NSPrivacyCollectedDataTypeHealth',
      'NSPrivacyCollectedDataTypeUserID',
    ]);
  });

  test('links both local modules', () => {
    const packageNames = resolveExpoModules('apple').map(({ packageName }) => packageName);

    expect(packageNames).toEqual(expect.arrayContaining(['store-billing', 'backup-exclusion']));
  });
});

describe('Android', () => {
  test('the app and its npm libraries request only the permissions that the app uses', async () => {
    const permissions = new Set(await readAndroidLibraryPermissions());

    for (const { $: attributes } of androidManifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test('opts out of cloud backup and device transfer', () => {
    expect(androidManifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('links the billing module', () => {
    const packageNames = resolveExpoModules('android').map(({ packageName }) => packageName);

    expect(packageNames).toContain('store-billing');
  });
});
