import { defineConfig } from '@playwright/test';
import browserConfig from '../browser/playwright.config.ts';

const exportProject = browserConfig.projects.find(({ name }) => name === 'export');

// A separate configuration, so that `npm test` never rewrites the committed images.
export default defineConfig({
  ...browserConfig,
  timeout: 300_000,
  projects: [
    { ...exportProject, testDir: '../browser' },
    { name: 'screenshots', dependencies: ['export'] },
  ],
});
