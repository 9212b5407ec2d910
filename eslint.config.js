const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

// A folder may import only from the rows below its own.
const LAYERS = [
  ['app'],
  ['shell'],
  ['features', 'store'],
  ['components', 'hooks'],
  ['lib', 'locales'],
  ['services', 'constants'],
];
// Likewise, a feature may import only from those after it, so features form no cycle.
const FEATURES = `
  stage about calibration coach export steps projects loop video backing play-along
  jiuchi drum tempo playback settings notices`
  .trim()
  .split(/\s+/)
  .map((feature) => [`features/${feature}`]);

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);
const oneWay = (rows) =>
  rows.slice(1).map((row, index) => ({
    target: inSource(row),
    from: inSource(rows.slice(0, index + 1).flat()),
  }));

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-asset',
  'expo-audio',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-sharing',
  'expo-splash-screen',
  'react-native-webview',
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((api) => ({ ...api, message: 'Phones lack it, though Node has it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(LAYERS),
            ...oneWay(FEATURES),
            { target: inSource(LAYERS.flat()), from: './src/device' },
            { target: './src', from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
          message: 'Phones decode only UTF-8.',
        },
        {
          selector: 'Program > VariableDeclaration[kind="let"]',
          message: 'Keep state in the store or in a service.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_PACKAGES] },
  },
  {
    files: ['src/lib/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', ...DEVICE_PACKAGES] },
  },
]);
