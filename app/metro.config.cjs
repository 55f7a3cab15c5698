const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's copy of the typeface.
config.resolver.assetExts.push('woff2');
// Parentheses make a browser compile each module's function while the script downloads, rather
// than on the main thread when the module first runs.
config.transformer.minifierConfig.output.wrap_func_args = true;
// In a browser, a module runs at the first use of one of its exports, so the first screen waits
// for fewer of them. Import a module without names to run it for its side effect.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
