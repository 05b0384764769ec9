const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise watch the server's packages and media files.
const serverDirectory = path.join(__dirname, 'server', path.sep).replace(/[^\w]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [new RegExp(`^${serverDirectory}`)] },
});
