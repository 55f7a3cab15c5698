const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's copy of the typeface.
config.resolver.assetExts.push('woff2');
// Parentheses make a browser compile each module's function while the script downloads, rather
// than on the main thread when the module first runs.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
