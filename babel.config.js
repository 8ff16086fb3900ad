module.exports = {
  presets: [
    // zod re-exports its messages in some 60 languages, which would all be evaluated at launch.
    ['module:@react-native/babel-preset', { lazyImportExportTransform: (path) => path.endsWith('/locales/index.js') }],
  ],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  // Bundles and evaluates only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
