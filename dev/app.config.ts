import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Contractor Before After Photo: preview',
  slug: 'browser-preview',
  platforms: ['web'],
  extra: { builtAtMs: Date.now() },
};

export default config;
