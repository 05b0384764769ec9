const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Other tools write here, and Metro's watcher exits if a new directory is gone before it can be watched.
const BLOCKED_PATH_PREFIXES = ['server/', 'node_modules/.vite', 'test-results/', 'screenshots/'];

function createPrefixPattern(prefix) {
  return new RegExp(`^${path.join(__dirname, prefix).replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: BLOCKED_PATH_PREFIXES.map(createPrefixPattern) },
});
