const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  'reanimated-color-picker',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.svg$': '<rootDir>/test/svgTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // A worker's heap grows with each test file, and freeing 1.5 GB takes longer than the 500 ms in which it must exit.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 60_000,
};
