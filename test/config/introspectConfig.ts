import { execFileSync } from 'node:child_process';
import type { AndroidConfig, AndroidManifest, InfoPlist } from 'expo/config-plugins';

export interface NativeConfig {
  android: {
    manifest: AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
  ios: { infoPlist: InfoPlist };
}

/** Runs the config plugins with `APP_VARIANT` set to `appVariant`, without writing any file. */
export function introspectConfig(appVariant?: string): NativeConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1' } },
  );
  const config = JSON.parse(output) as { _internal: { modResults: NativeConfig } };
  return config._internal.modResults;
}
