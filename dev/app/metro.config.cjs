const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's copy of the typeface.
config.resolver.assetExts.push('woff2');

module.exports = config;
