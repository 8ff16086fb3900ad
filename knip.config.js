module.exports = {
  entry: [
    'bench/page/main.tsx',
    'dev/screenshots.{config,spec}.ts',
    'dev/main.tsx',
    'dev/metro.config.js',
    'test/newYorkEnvironment.js',
  ],
  project: ['**/*.{js,mjs,ts,tsx}'],
  // Babel's output imports the first, and the preview's Metro configuration resolves to the others.
  ignoreDependencies: ['@babel/runtime', 'react-native-web'],
};
