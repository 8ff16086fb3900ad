const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;

// SVG files compile to components instead of being bundled as image assets.
module.exports = mergeConfig(defaultConfig, {
  transformer: { babelTransformerPath: require.resolve('react-native-svg-transformer/react-native') },
  resolver: { assetExts: assetExts.filter((extension) => extension !== 'svg'), sourceExts: [...sourceExts, 'svg'] },
});
