/** Package name prefixes that ship ES modules, Flow or JSX, which Jest must transform. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@reduxjs/toolkit',
  '@remix-run/html-template',
  '@shopify/flash-list',
  'dinero.js',
  'expo',
  'immer',
  'intl-messageformat',
  'lucide-react-native',
  'modern-tar',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** Tests whose result can depend on the platform. They run under both presets. */
const PLATFORM_TESTS = [
  '<rootDir>/src/{device,ui}/**/*.test.ts?(x)',
  '<rootDir>/test/acceptance/*.test.tsx',
];

const sharedOptions = {
  roots: ['bench', 'dev', 'eslint', 'scripts', 'src', 'test'].map((name) => `<rootDir>/${name}`),
  // A global is slow to read inside Jest's sandbox, and pixel loops read this one.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createBabelTransform(platform) {
  return ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
}

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
    transform: { '\\.mjs$': createBabelTransform(platform) },
  };
}

/** A `.test.ts` file renders nothing, so it runs once, without React Native. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'Node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/(device|ui)/'],
  transform: {
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
};

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx', ...PLATFORM_TESTS]),
    createPlatformProject('android', PLATFORM_TESTS),
  ],
  // The default leaves one core unused.
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
