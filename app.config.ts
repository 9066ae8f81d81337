import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.contractorbeforeafter.app';
const DARK_SURFACE_COLOR = '#14171A';

const IOS_PERMISSION_TEXT = {
  camera: 'Take before and after photos of your work, and scan the QR code on a certificate.',
  location: 'Stamp each photo with where it was taken, to show that you were on site.',
  motion: 'Stamp each photo with the way you were facing, and line up the After with the Before.',
  faceId: 'Unlock your jobs when the app lock is on.',
  savePhoto: 'Save a before and after picture of your work to your photos.',
  // The app never asks for these two. App Store validation needs a text for each API that a
  // linked library refers to.
  microphone: 'Before After takes still photos only and never records sound.',
  photoLibrary: 'Before After keeps job photos in its own storage and never reads your photos.',
};

/** Declared by the project template or a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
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
  scheme: 'beforeafter',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    infoPlist: {
      // "Save Image" in the share sheet needs it.
      NSPhotoLibraryAddUsageDescription: IOS_PERMISSION_TEXT.savePhoto,
      NSPhotoLibraryUsageDescription: IOS_PERMISSION_TEXT.photoLibrary,
    },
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
    // Without it, expo-sensors samples about five times a second on Android 12 and later.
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
        cameraPermission: IOS_PERMISSION_TEXT.camera,
        microphonePermission: IOS_PERMISSION_TEXT.microphone,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: IOS_PERMISSION_TEXT.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: IOS_PERMISSION_TEXT.motion,
      },
    ],
    ['expo-sensors', { motionPermission: IOS_PERMISSION_TEXT.motion }],
    // Its backup rules also keep the app's files out of an Android device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: IOS_PERMISSION_TEXT.faceId }],
    ['expo-local-authentication', { faceIDPermission: IOS_PERMISSION_TEXT.faceId }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 280, backgroundColor: DARK_SURFACE_COLOR },
    ],
    './plugins/withAllowBackupOverride.ts',
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 64 }],
    './plugins/withOfflineReleaseManifest.ts',
  ],
};

export default config;
