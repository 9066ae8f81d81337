import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Gives the app's `android:allowBackup` priority in the manifest merge. TAndroidLame, which
 * react-native-compressor links, declares the opposite value, and the conflict fails the build.
 */
const withAllowBackupOverride: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.$['tools:replace'] = 'android:allowBackup';
    return modConfig;
  });

export default withAllowBackupOverride;
