const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const MISSING_BYTE_CODECS = ['fromBase64', 'fromHex', 'toBase64', 'toHex'];

const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

/** Calls that return an iterator. `Object.keys(value)` has an argument, and returns an array. */
const ITERATOR_CALLS = [
  'CallExpression[callee.property.name=/^(entries|keys|values)$/][arguments.length=0]',
  'CallExpression[callee.property.name="matchAll"]',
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
      {
        object: 'AbortSignal',
        property: 'abort',
        message: 'React Native lacks it. Use an AbortController.',
      },
      ...MISSING_BYTE_CODECS.map((property) => ({
        property,
        message: 'Hermes lacks it. Use services.codecs.',
      })),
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
      ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
        name,
        message: 'The app has no network access.',
      })),
      ...['Iterator', 'MessageChannel', 'WebAssembly'].map((name) => ({
        name,
        message: 'Hermes lacks it.',
      })),
    ],
    'no-restricted-syntax': [
      'error',
      ...ITERATOR_CALLS.map((iteratorCall) => ({
        selector: `${ITERATOR_HELPER} > ${iteratorCall}`,
        message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
      })),
      {
        selector:
          '[callee.property.name="NumberFormat"] Property[key.name=/^(notation|signDisplay)$/]',
        message: 'Hermes lacks this option on iOS.',
      },
      {
        selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
        message: 'src/ is written for the phone. Pass a stand-in through Services.',
      },
      {
        selector:
          'JSXOpeningElement:not(:has(JSXAttribute[name.name="collapsable"])) > JSXAttribute[name.name="aria-hidden"][value]',
        message:
          'Add collapsable={false}. A flattened view detaches its native children when aria-hidden changes.',
      },
      {
        selector: 'ImportExpression',
        message: 'Use a static import, which the import restrictions can check.',
      },
    ],
  },
};
