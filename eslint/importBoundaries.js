const { readdirSync } = require('node:fs');
const path = require('node:path');

const DATA_LAYERS = ['store', 'storage', 'crypto', 'services', 'domain'];
const LAYERS_BELOW_COMMON = ['ui', 'documents', 'imaging', ...DATA_LAYERS];

/** The directories of `src/` that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  common: LAYERS_BELOW_COMMON,
  ui: ['domain/text'],
  documents: ['domain'],
  imaging: ['services', 'domain'],
  store: ['imaging', 'storage', 'crypto', 'services', 'domain'],
  storage: ['crypto', 'services', 'domain'],
  crypto: ['services', 'domain'],
  services: ['domain'],
  device: ['imaging', 'services', 'domain'],
  domain: [],
};

const FEATURE_NAMES = readdirSync(path.join(__dirname, '../src/features'));

const DEVELOPMENT_DIRECTORIES = ['./bench', './dev', './scripts', './test'];
const PRODUCTION_FILES = ['src/**', 'index.tsx'];
const JEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Packages that reach hardware or the OS. */
const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-camera',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-local-authentication',
  'expo-localization',
  'expo-location',
  'expo-mail-composer',
  'expo-print',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sensors',
  'expo-sharing',
  'expo-sms',
  'react-native-compressor',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-webview',
];

const DEVICE_PATTERN = {
  group: [...DEVICE_PACKAGES, 'node:*'],
  message: "Use Services, from useServices() or a thunk's extra argument.",
};

const FRAMEWORK_PATTERN = {
  regex: '^@?(expo|react|reduxjs)([-/]|$)',
  message: 'This directory holds pure functions. Use the framework in src/features.',
};

/** Exports that a project module wraps. Each message names the replacement. */
const WRAPPED_EXPORTS = [
  {
    name: 'expo-image',
    message: 'Use ui/UncachedImage: the expo-image default writes decrypted photos to disk.',
  },
  {
    name: 'react-native',
    importNames: ['Image', 'ImageBackground'],
    message: 'Use ui/UncachedImage.',
  },
  {
    name: '@shopify/react-native-skia',
    allowTypeImports: true,
    message: 'Use withGraphics from imaging/graphics.',
  },
  {
    name: 'react',
    importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
    message:
      'Use plain state. FlashList mutates its row indexes during render, so an abandoned concurrent render leaves them pointing past the data.',
  },
  { name: 'react-native', importNames: ['Text'], message: 'Use ui/Text.' },
  {
    name: 'react-native',
    importNames: ['Modal'],
    message: 'Use ui/Modal: a native modal would show above the app lock.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ui/ConfirmDialog.' },
  {
    name: 'react-native',
    importNames: ['AppState', 'Linking', 'Share'],
    message: 'Use useServices().system or useServices().sharing.',
  },
];

function createZone(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((allowedDirectory) => `./${allowedDirectory}`),
    message: `src/${directory} may import only itself and: ${allowedDirectories.join(', ')}.`,
  };
}

const zones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => createZone(directory, allowed)),
  ...FEATURE_NAMES.map((featureName) =>
    createZone(`features/${featureName}`, ['common', ...LAYERS_BELOW_COMMON]),
  ),
  {
    target: ['./src/*.{ts,tsx}', ...DEVELOPMENT_DIRECTORIES],
    from: './src/device',
    message: 'Only the phone entry, index.tsx, imports src/device.',
  },
  {
    target: ['./src', './index.tsx'],
    from: DEVELOPMENT_DIRECTORIES,
    message: 'Production code receives stand-ins through Services.',
  },
];

module.exports = [
  {
    ignores: JEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: PRODUCTION_FILES,
    ignores: JEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: ['src/device/**', ...JEST_FILES],
    rules: {
      'no-restricted-imports': ['error', { paths: WRAPPED_EXPORTS, patterns: [DEVICE_PATTERN] }],
    },
  },
  {
    // These are the wrappers that WRAPPED_EXPORTS names.
    files: ['src/ui/{Modal,Text,UncachedImage}.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PATTERN] }] },
  },
  {
    files: ['src/{documents,domain,imaging}/**'],
    ignores: JEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_PATTERN, FRAMEWORK_PATTERN] }],
    },
  },
  {
    files: [...JEST_FILES, 'test/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/device/*'],
              message: "Use createFakeServices(). Only an adapter's own test imports it.",
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name="jest"][callee.property.name=/^(doMock|mock)$/][arguments.0.value=/^[.]/]',
          message: 'Tests mock no project module. Use createFakeServices().',
        },
      ],
    },
  },
];
