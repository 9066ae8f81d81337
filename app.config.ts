import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'com.contractorbeforeafter.app';
const DARK_SURFACE_COLOR = '#14171A';

/**
 * The app never asks for the microphone or to read the photo library. App Store validation needs a
 * text for each API that a linked library refers to.
 */
const IOS_PERMISSION_TEXTS = englishLocale.ios;

/** Declared by the project template or a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** A development build loads its JavaScript from Metro, so it alone may use the network. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Before After',
  slug: 'contractor-before-after-photo',
  version,
  // A phone whose clock is earlier than this is questioned before anyone signs.
  extra: { builtAtMs: Date.now() },
  scheme: 'beforeafter',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    // Each library's plugin keeps a text that is already here.
    infoPlist: { ...IOS_PERMISSION_TEXTS },
  },
  android: {
    package: APPLICATION_ID,
    // A system backup would restore the encrypted files without their key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_SURFACE_COLOR,
    },
    // Without it, expo-sensors samples about five times a second on Android 12 and later: hints
    // lag, and a sealed heading can be 200 ms old. With it, sensors run at their maximum rate, so
    // they are on only while the viewfinder is visible.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_ANDROID_PERMISSIONS
      : [...UNUSED_ANDROID_PERMISSIONS, 'android.permission.INTERNET'],
  },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    'expo-sensors',
    // Its backup rules also keep the app's files out of an Android device-to-device transfer.
    'expo-secure-store',
    'expo-local-authentication',
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 280, backgroundColor: DARK_SURFACE_COLOR },
    ],
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-build-properties',
      {
        // Without the UIScene life cycle, a build made with Xcode 27 terminates at launch.
        ios: { enableSceneSupport: true },
        // These are the classes that withoutMp3Encoder removes.
        android: { extraProguardRules: '-dontwarn com.naman14.androidlame.**' },
      },
    ],
    './plugins/withAllowBackupOverride.ts',
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 64 }],
    './plugins/withOfflineReleaseManifest.ts',
    './plugins/withoutMp3Encoder.ts',
  ],
};

export default config;
