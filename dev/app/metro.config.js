const { getDefaultConfig } = require('expo/metro-config');
const mobileConfig = require('../../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = mobileConfig.transformer.getTransformOptions;

module.exports = config;
