const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../metro.config');
const { servePreview } = require('./server/servePreview');

const WEB_MODULE_NAMES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', 'react-native-web/dist/modules/AssetRegistry'],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    WEB_MODULE_NAMES.get(moduleName) ?? moduleName,
    platform,
  );
}

module.exports = mergeConfig(releaseConfig, {
  resolver: { platforms: [...releaseConfig.resolver.platforms, 'web'], resolveRequest },
  server: {
    enhanceMiddleware: serveMetro => (request, response, next) =>
      servePreview(request, response, () => serveMetro(request, response, next)),
  },
});
