const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Rejects APIs that Node and browsers have and Hermes lacks, which tests would not catch. */
module.exports = {
  files: ['src/**', 'index.tsx'],
  ignores: ['**/*.test.ts', '**/*.test.tsx'],
  rules: {
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: 'Hermes lacks it. Use sortBy from es-toolkit.' },
      { property: 'formatToParts', message: 'Hermes lacks it on iOS. Use format.' },
      { property: 'groupBy', message: 'Hermes lacks it. Use groupBy from es-toolkit.' },
      { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it. Use for await.' },
      { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it. Read aborted." },
      ...MISSING_INTL_CLASSES.map((property) => ({
        object: 'Intl',
        property,
        message: 'Hermes lacks it.',
      })),
    ],
    'no-restricted-globals': [
      'error',
      ...['Buffer', 'TextDecoder', 'atob', 'btoa'].map((name) => ({
        name,
        message: 'Use services.codecs.',
      })),
      ...['crypto', 'document', 'window'].map((name) => ({ name, message: 'Use Services.' })),
      { name: 'fetch', message: 'The app has no network access.' },
    ],
  },
};
