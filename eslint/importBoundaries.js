/** Directories of `src/`, from the highest layer to the lowest. Imports point down this list. */
const LAYERS = ['app', 'features', 'documents', 'store', 'storage', 'crypto', 'services', 'domain'];

/** Packages that reach hardware or the OS. */
const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-camera',
  'expo-file-system',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-mail-composer',
  'expo-print',
  'expo-secure-store',
  'expo-sensors',
  'expo-sharing',
  'expo-sms',
  'react-native-compressor',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-view-shot',
  'react-native-webview',
];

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
  { name: 'react-native', importNames: ['Text'], message: 'Use ui/Text.' },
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
    except: allowedDirectories.map((allowedDirectory) => `./${allowedDirectory}`),
    message: `src/${directory} may import only: ${allowedDirectories.join(', ')}.`,
  };
}

function listLayersFrom(layer) {
  return LAYERS.slice(LAYERS.indexOf(layer));
}

const zones = [
  createZone('app', ['features']),
  createZone('features', [...listLayersFrom('features'), 'ui']),
  ...listLayersFrom('documents').map((layer) => createZone(layer, listLayersFrom(layer))),
  createZone('device', ['device', 'services', 'domain']),
  createZone('ui', ['ui']),
  {
    target: ['./src/*.tsx', './dev/**', './bench/**'],
    from: './src/device',
    message: 'Only the phone entry, index.tsx, imports src/device.',
  },
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './test', './bench'],
    message: 'Production code receives stand-ins through Services.',
  },
];

module.exports = [
  {
    ignores: ['**/*.test.ts', '**/*.test.tsx'],
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**', 'src/ui/{Text,UncachedImage}.tsx', '**/*.test.ts', '**/*.test.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: WRAPPED_EXPORTS,
          patterns: [
            {
              group: [...DEVICE_PACKAGES, 'node:*'],
              message: "Use Services, from useServices() or a thunk's extra argument.",
            },
          ],
        },
      ],
    },
  },
];
