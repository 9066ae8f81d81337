import { difference } from 'es-toolkit';

import spanishLocale from '../../assets/locales/es.json';
import easConfig from '../../eas.json';
import { LANGUAGES } from '../../src/domain/text/language';
import { introspectConfig, type NativeConfig } from './introspectConfig';
import { listLibraryPermissions } from './libraryPermissions';

/** Returns the manifest's permission names, split by whether the manifest merge removes them. */
function getAndroidPermissions({ android }: NativeConfig) {
  const entries = (android.manifest.manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isRemoved: $['tools:node'] === 'remove',
  }));
  return {
    declared: new Set(entries.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name)),
    removed: new Set(entries.filter(({ isRemoved }) => isRemoved).map(({ name }) => name)),
  };
}

function getApplicationAttributes({ android }: NativeConfig) {
  return android.manifest.manifest.application?.[0]?.$;
}

let defaultConfig: NativeConfig;

beforeAll(() => {
  defaultConfig = introspectConfig();
});

describe('Android', () => {
  it('declares only the camera, location, sensor and biometric permissions', () => {
    expect(getAndroidPermissions(defaultConfig).declared).toEqual(
      new Set([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'CAMERA',
        'HIGH_SAMPLING_RATE_SENSORS',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ]),
    );
  });

  it.each([
    'ACTIVITY_RECOGNITION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s from the merged manifest', (permission) => {
    expect(getAndroidPermissions(defaultConfig).removed).toContain(permission);
  });

  it('gets only two more permissions from autolinked libraries', () => {
    const { declared, removed } = getAndroidPermissions(defaultConfig);

    const addedPermissions = difference(listLibraryPermissions(), [...declared, ...removed]);

    expect(new Set(addedPermissions)).toEqual(
      new Set(['ACCESS_NETWORK_STATE', 'DETECT_SCREEN_CAPTURE']),
    );
  });

  it('declares INTERNET in the development profile', () => {
    const config = introspectConfig(easConfig.build.development.env.APP_VARIANT);

    expect(getAndroidPermissions(config).declared).toContain('INTERNET');
  });

  it("disables system backup, overriding any library's manifest", () => {
    expect(getApplicationAttributes(defaultConfig)).toMatchObject({
      'android:allowBackup': 'false',
      'tools:replace': 'android:allowBackup',
    });
  });

  it('declares its languages', () => {
    expect(getApplicationAttributes(defaultConfig)).toMatchObject({
      'android:localeConfig': '@xml/locales_config',
    });
  });

  it('keeps DETECT_SCREEN_CAPTURE, which expo-screen-capture needs at startup', () => {
    expect(getAndroidPermissions(defaultConfig).removed).not.toContain('DETECT_SCREEN_CAPTURE');
  });

  it('restricts device-to-device transfer', () => {
    expect(getApplicationAttributes(defaultConfig)).toMatchObject({
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('raises the AsyncStorage size cap to 64 MB', () => {
    expect(defaultConfig.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});

describe('iOS', () => {
  it.each([
    ['NSCameraUsageDescription', 'before and after photos'],
    ['NSFaceIDUsageDescription', 'Unlock your jobs'],
    ['NSLocationWhenInUseUsageDescription', 'where it was taken'],
    ['NSMotionUsageDescription', 'the way you were facing'],
    ['NSPhotoLibraryAddUsageDescription', 'to your photos'],
  ])('gives the reason in %s', (key, expectedText) => {
    expect(defaultConfig.ios.infoPlist[key]).toContain(expectedText);
  });

  it('adopts the UIScene life cycle', () => {
    expect(defaultConfig.ios.infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations',
    );
  });

  it('declares each language of the app', () => {
    expect(defaultConfig.ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it('has a Spanish text for each permission', () => {
    const keys = Object.keys(defaultConfig.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    // expo-dev-client adds the local network text, and removes it from release builds.
    expect(difference(keys, Object.keys(spanishLocale.ios))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it("has no library's default permission text", () => {
    expect(JSON.stringify(defaultConfig.ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it.each([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'UIBackgroundModes',
    'UIFileSharingEnabled',
  ])('omits %s', (key) => {
    expect(defaultConfig.ios.infoPlist).not.toHaveProperty(key);
  });
});
