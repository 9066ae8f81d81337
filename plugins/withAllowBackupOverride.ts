import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Gives the app's `android:allowBackup` priority in the manifest merge. A library that declares the
 * opposite value would otherwise fail the build.
 */
const withAllowBackupOverride: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.$['tools:replace'] = 'android:allowBackup';
    return modConfig;
  });

export default withAllowBackupOverride;
