// Compiles a file for Jest with esbuild, which is many times faster than Babel on a cold cache.
const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const TYPESCRIPT_LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process: (source, path, { transformerConfig: { platform } }) =>
    transformSync(source, {
      // Default imports in a file named .mjs would ignore `__esModule`.
      sourcefile: path.replace(/\.mjs$/, '.js'),
      sourcemap: true,
      // React Native libraries publish JSX in .js files.
      loader: TYPESCRIPT_LOADERS[extname(path)] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      // Expo's Babel preset inlines this variable.
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    }),
};
