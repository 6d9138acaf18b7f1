const { join, resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootDirectory = resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

function createDirectoryPattern(relativePath) {
  return new RegExp(`^${join(rootDirectory, relativePath).replace(/\W/g, '\\$&')}`);
}

// The app's source is in the parent directory.
config.watchFolders = [rootDirectory];
// Generated libraries hold tens of thousands of files, which Metro would crawl and watch.
config.resolver.blockList.push(
  ...['.cache', 'dev/.cache', 'test-results'].map(createDirectoryPattern),
);
// In a browser, expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
