import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './harness/chromium.ts';

/** The slowest specs, which `npm run test:extended` runs. */
const EXTENDED_SPECS = ['screens/*.spec.ts', 'dev-command.spec.ts'];

export default defineConfig({
  globalSetup: '../support/template-database.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'export', testMatch: 'harness/export.setup.ts', timeout: 600_000 },
    {
      name: 'app',
      testMatch: '*.spec.ts',
      testIgnore: EXTENDED_SPECS,
      dependencies: ['export'],
      // Without a GPU, starting MapLibre doubles the CPU time of a page. Specs opt in.
      use: { hasMapLibre: false },
    },
    { name: 'extended', testMatch: EXTENDED_SPECS, dependencies: ['export'] },
    { name: 'production', testDir: '../production', testMatch: '*.spec.ts' },
  ],
});
