const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser preview reads Anki packages with sql.js.
config.resolver.assetExts.push('wasm');

module.exports = { ...config, watchFolders: [path.dirname(__dirname)] };
