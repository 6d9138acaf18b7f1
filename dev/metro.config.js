const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is in the parent directory.
config.watchFolders = [resolve(__dirname, '..')];
// Generated libraries hold tens of thousands of files, which Metro would crawl and watch.
config.resolver.blockList.push(/[\\/](\.cache|test-results)[\\/]/);
// In a browser, expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
