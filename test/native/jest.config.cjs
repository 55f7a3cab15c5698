const { join } = require('node:path');

/** React Native is written in Flow, and the `jest.mock` calls in the others need hoisting. */
const FILES_THAT_NEED_BABEL =
  '/(node_modules/(@?react-native|jest-expo)|test/native)/.+\\.[jt]sx?$';

function createProject(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = transform['\\.[jt]sx?$'];
  const babelOptions = {
    // As Metro does for a phone. The default engine needs many more Babel plugins.
    caller: { ...babel.caller, engine: 'hermes' },
    presets: ['babel-preset-expo'],
  };
  return {
    ...preset,
    rootDir: join(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/native/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/native/native-views.tsx'],
    transform: {
      [FILES_THAT_NEED_BABEL]: ['babel-jest', babelOptions],
      '\\.m?[jt]sx?$': [join(__dirname, 'esbuild-transformer.cjs'), { platform }],
      ...transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 180_000,
  globalSetup: join(__dirname, 'global-setup.mjs'),
  globalTeardown: join(__dirname, 'global-teardown.mjs'),
  // The default leaves one core idle.
  maxWorkers: 2,
};
