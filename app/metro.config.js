const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { settings } = require('./buildSettings.js');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise reuse files that hold an earlier build's settings.
  cacheVersion: JSON.stringify(settings),
  // rules/ and the workspace's node_modules lie above the app.
  watchFolders: [path.join(__dirname, '..')],
});
