const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readSettings} = require('./settings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../node_modules'].map(folder =>
    path.join(__dirname, folder),
  ),
  // Babel writes the settings into the code, so a change to them must empty the cache.
  cacheVersion: JSON.stringify(readSettings()),
});
