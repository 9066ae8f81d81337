import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const EXCLUSION = `
configurations.configureEach {
  exclude group: 'com.github.kaushik-naik', module: 'TAndroidLame'
}
`;

/**
 * Keeps TAndroidLame (GPL-3.0) out of the app. react-native-compressor still compiles against it,
 * and calls it only to compress audio, which the app never does.
 */
const withoutMp3Encoder: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(EXCLUSION)) modResults.contents += EXCLUSION;
    return modConfig;
  });

export default withoutMp3Encoder;
