const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const hermesRestrictions = require('./eslint/hermesRestrictions');
const importBoundaries = require('./eslint/importBoundaries');
const untranslatedText = require('./eslint/untranslatedText');

const JEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', 'android/', 'ios/', 'dist/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [
      typescriptEslint.configs.strictTypeChecked,
      typescriptEslint.configs.stylisticTypeChecked,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false, allowAny: false },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // The type checker covers these four, and they parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['eslint/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  importBoundaries,
  hermesRestrictions,
  untranslatedText,
  {
    files: [...JEST_FILES, 'test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      // Jest types its asymmetric matchers, such as expect.any, as `any`.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      'jest/no-conditional-in-test': 'error',
    },
  },
]);
