/** Package name prefixes that ship ES modules, Flow or JSX, which Jest must transform. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@reduxjs/toolkit',
  '@remix-run/html-template',
  '@shopify/flash-list',
  'dinero.js',
  'expo',
  'immer',
  'lucide-react-native',
  'modern-tar',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  const babelTransform = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
