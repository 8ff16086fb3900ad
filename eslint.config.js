const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import-x');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

/** For each directory of `src`, the other directories of `src` that it may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  entities: [],
  formats: ['entities'],
  clients: ['entities'],
  repositories: ['entities', 'formats', 'clients'],
  usecases: ['entities', 'formats', 'clients', 'repositories'],
  app: ['entities', 'formats', 'clients', 'usecases'],
  infrastructures: ['entities', 'formats', 'clients'],
};

/** Libraries without a browser implementation. Only `src/infrastructures` and the phone entry point import them. */
const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-documents/picker',
  'react-native-calendar-events',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-print',
  'react-native-share',
  'react-native-sound',
  'react-native-view-shot',
];

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const restrictImports = (patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const nativeOnlyPattern = { group: NATIVE_ONLY_PACKAGES, message: 'Wrap it in an adapter in src/infrastructures.' };
const reactPattern = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*'],
  message: 'This layer does not depend on React or React Native.',
};

module.exports = [
  { ignores: ['android', 'ios', 'coverage', 'test-results', '**/build'] },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importPlugin, 'simple-import-sort': importSortPlugin },
    settings: {
      'import-x/resolver-next': [importPlugin.createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })],
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './e2e', './bench'] }] },
      ],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Node and Chromium have these and Hermes may not, so no test would detect their use.
      'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
      ],
    },
  },
  { files: ['src/app/**'], rules: restrictImports([nativeOnlyPattern]) },
  {
    files: ['src/{entities,formats,clients,repositories,usecases}/**'],
    rules: restrictImports([nativeOnlyPattern, reactPattern]),
  },
  {
    // These files run on the UI thread, where calling a function that is not a worklet throws. Jest and Chromium have
    // a single runtime and cannot detect that, so the files import values only from each other.
    files: ['src/entities/worklets/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./)', allowTypeImports: true, message: 'A worklet calls only worklets.' }] },
      ],
    },
  },
  { files: ['test/**'], rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] } },
];
