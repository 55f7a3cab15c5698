const { join } = require('node:path');

function project(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: join(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/native/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/native/native-views.tsx'],
    transform: {
      '\\.[jt]sx?$|lucide.*\\.mjs$': ['babel-jest', { ...babel, presets: ['babel-preset-expo'] }],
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
  // Timers of the app and its libraries can outlive the last test.
  forceExit: true,
};
