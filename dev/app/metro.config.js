// Expo's default Metro config with the real app's transforms, widened to where its source is.
const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const realConfig = require('../../metro.config');

const config = getDefaultConfig(dirname(require.resolve('./package.json')));
config.watchFolders = [dirname(require.resolve('../../package.json'))];
config.transformer.getTransformOptions = realConfig.transformer.getTransformOptions;

module.exports = config;
