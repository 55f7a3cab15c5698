import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { test as base, expect } from '@playwright/test';
import { databaseUrl } from '@resort-taxi/dev/database/address.ts';
import { dropDatabase, generateDatabaseName } from '../support/database.ts';
import { chooseDestination } from './harness/actions.ts';

const STARTUP_TIMEOUT_MS = 300_000;

async function readPrintedUrl(output) {
  for await (const line of createInterface(output)) {
    const [, url] = /is ready\. Open (\S+)/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('The dev command exited before it printed a URL');
}

const test = base.extend({
  printedUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses dependencies from this pattern.
    async ({}, use) => {
      const databaseName = generateDatabaseName();
      const child = spawn(process.execPath, ['--import', 'tsx', 'dev/cli/dev.ts'], {
        env: { ...process.env, DATABASE_URL: databaseUrl(databaseName), PORT: '0', APP_PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exited = once(child, 'exit');
      try {
        await use(await readPrintedUrl(child.stdout));
      } finally {
        child.kill('SIGINT');
        await exited;
        await dropDatabase(databaseName);
      }
    },
    { timeout: STARTUP_TIMEOUT_MS },
  ],
});

test.use({ locale: 'en-CA', contextOptions: { reducedMotion: 'reduce' } });

// The other specs run an export, which Metro builds with different settings from a dev bundle.
test('under npm run dev, a simulated cab accepts a ride booked on the printed page', async ({
  printedUrl,
  page,
}) => {
  await page.goto(printedUrl);
  const rider = page.frameLocator('[title=Rider]');

  await page.getByRole('button', { name: 'Sign in as rider' }).click();
  await chooseDestination(rider);
  await rider.getByRole('button', { name: 'Request ride' }).click();

  await expect(rider.getByRole('group', { name: /^Plate/ })).toBeVisible();
});
