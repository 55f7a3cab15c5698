import { defaultExclude, defineConfig } from 'vitest/config';

/** The slowest tests, which `npm run test:extended` runs. */
const EXTENDED_TESTS = ['test/{fuzz,soak}/**/*.test.ts', 'test/production/server-process.test.ts'];

/** Files share loaded modules, so a test must undo any change to a module or a global. */
const commonOptions = { isolate: false, testTimeout: 60_000, hookTimeout: 60_000 };

const serverTestOptions = {
  ...commonOptions,
  globalSetup: 'test/support/template-database.ts',
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    // Keeps two cores busy while tests wait, and stays below PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { ...commonOptions, name: 'unit', include: ['{domain,app,bench}/**/*.test.ts'] } },
      {
        test: {
          ...serverTestOptions,
          name: 'api',
          include: ['{server,production,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...EXTENDED_TESTS],
        },
      },
      { test: { ...serverTestOptions, name: 'extended', include: EXTENDED_TESTS } },
    ],
  },
});
