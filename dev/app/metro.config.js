const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../../app/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Modules must run in the same order as in the product.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
