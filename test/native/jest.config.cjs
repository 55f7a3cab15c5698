const { join } = require('node:path');

function project(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = transform['\\.[jt]sx?$'];
  const babelOptions = {
    ...babel,
    presets: ['babel-preset-expo'],
    // Metro implements `import()` itself, so Expo's preset leaves it untransformed.
    plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  };
  return {
    ...preset,
    rootDir: join(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/native/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/native/native-views.tsx'],
    transform: {
      '\\.[jt]sx?$|lucide.*\\.mjs$': ['babel-jest', babelOptions],
      ...transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 180_000,
  globalSetup: join(__dirname, 'global-setup.mjs'),
  globalTeardown: join(__dirname, 'global-teardown.mjs'),
  // The default leaves one core idle.
  maxWorkers: 2,
};
