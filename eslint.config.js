const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ['dev', 'test'],
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['store'],
  ['core'],
  ['database'],
  ['services'],
  ['modules', 'locales'],
  ['constants'],
];
const TEST_FILES = ['test/**', '**/*.test.ts'];
const FRAMEWORK_PATTERNS = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const deviceZone = {
  target: ['app', 'components', 'hooks', 'contexts', 'store', 'core', 'database'],
  from: ['services/device', 'modules'],
  message: 'Only the entry points import device implementations.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // tsc reports these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, deviceZone, { target: 'index.ts', from: LAYERS[0] }] },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'dev/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { property: 'groupBy', object: 'Object', message: 'Hermes does not implement it.' },
        { property: 'groupBy', object: 'Map', message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    files: ['core/**', 'database/**', 'services/**'],
    ignores: ['services/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: FRAMEWORK_PATTERNS }] },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: ['components/ui/Text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use components/ui/Text.' },
      ],
    },
  },
]);
