const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Fast Refresh watches only the project root by default, and src/ is outside dev/.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
