const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const HOISTED_ASSET_URL = /^\/(?:assets\/\.\.\/)?(node_modules\/[^?]+\.png)(?:\?(.*))?$/;

/** An asset of a hoisted package is outside the project root, so its URL needs `unstable_path`. */
function rewriteRequestUrl(url) {
  const match = HOISTED_ASSET_URL.exec(url);
  if (!match) {
    return url;
  }
  const [, assetPath, query = ''] = match;
  return `/assets/?unstable_path=../${assetPath}&${query}`;
}

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.resolve(__dirname, '../node_modules')],
  resolver: {
    blockList: [defaultConfig.resolver.blockList, /[/\\]test-results([/\\].*)?$/].flat(),
  },
  server: { rewriteRequestUrl },
});
