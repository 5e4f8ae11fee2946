const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspaces share the root's node_modules.
  watchFolders: ['node_modules', 'domain'].map(folder => path.join(__dirname, '..', folder)),
});
