const { readFileSync } = require('node:fs');
const path = require('node:path');

const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

const resolveForWeb = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    WEB_MODULES[moduleName] ?? moduleName,
    platform,
  );

const addIndexPage = (metroMiddleware) => (request, response, next) => {
  if (request.url.split('?')[0] !== '/') return metroMiddleware(request, response, next);

  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(readFileSync(path.join(__dirname, 'index.html')));
};

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['web'], resolveRequest: resolveForWeb },
  // The default is an absolute path. It is part of the cache key, so two checkouts would not share the cache.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' },
  server: { port: Number(process.env.PORT ?? 8090), enhanceMiddleware: addIndexPage },
});
