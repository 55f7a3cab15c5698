import { defaultExclude, defineConfig } from 'vitest/config';

/** The slowest tests, which `npm run test:extended` runs. */
const EXTENDED_TESTS = 'test/{fuzz,soak}/**/*.test.ts';

const serverTestOptions = {
  globalSetup: 'test/support/template-database.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
  // Each test has a server and a database of its own, so files can share loaded modules.
  isolate: false,
};

export default defineConfig({
  test: {
    // Keeps two cores busy while tests wait, and stays below PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { name: 'unit', include: ['{domain,app,bench}/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          ...serverTestOptions,
          name: 'api',
          include: ['{server,production,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, EXTENDED_TESTS],
        },
      },
      { test: { ...serverTestOptions, name: 'extended', include: [EXTENDED_TESTS] } },
    ],
  },
});
