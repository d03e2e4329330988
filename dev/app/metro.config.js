// Expo's default Metro config, widened to the repository, where the app's source is.
const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(dirname(require.resolve('./package.json')));
config.watchFolders = [dirname(require.resolve('../../package.json'))];

module.exports = config;
