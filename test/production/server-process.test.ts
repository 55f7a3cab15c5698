import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { withClient } from '@resort-taxi/dev/database/address.ts';
import { claimDatabase } from '@resort-taxi/dev/database/mark.ts';
import { quoteRoute } from '@resort-taxi/domain/contract/quotes.ts';
import { bundleServer } from '@resort-taxi/production/build/server.ts';
import { clock } from '@resort-taxi/production/clock.ts';
import { Agent } from 'undici';
import { afterAll, test as base, beforeAll, expect } from 'vitest';
import { createBooking } from '../support/bookings.ts';
import { dropoff, pickup } from '../support/rides.ts';
import { writeCertificate } from './support/certificate.ts';
import { createDeployment } from './support/deployment.ts';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
const IMPORTED_PACKAGE = / from "((?:@[\w-]+\/)?[^/"]+)[^"]*";$/gm;
let buildDirectory;

// Bundles only the server. The output stays inside the project, so that it resolves node_modules.
beforeAll(async () => {
  await mkdir(join(PROJECT_DIRECTORY, '.cache'), { recursive: true });
  buildDirectory = await mkdtemp(join(PROJECT_DIRECTORY, '.cache/build-'));
  await mkdir(join(buildDirectory, 'web'));
  await bundleServer(PROJECT_DIRECTORY, join(buildDirectory, 'server'));
});
afterAll(() => rm(buildDirectory, { recursive: true }));

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest parses dependencies from this pattern.
  async deployment({}, use) {
    const deployment = await createDeployment(buildDirectory);
    await use(deployment);
    await deployment.stop();
  },
});

test('the bundle imports no dev dependency or TypeScript loader', async () => {
  const bundle = await readFile(join(buildDirectory, 'server/main.js'), 'utf8');
  const lockfile = JSON.parse(await readFile(join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'));

  const packageNames = Array.from(bundle.matchAll(IMPORTED_PACKAGE), ([, name]) => name).filter(
    (name) => !isBuiltin(name),
  );

  expect(packageNames).toContain('pdfkit');
  expect(packageNames).not.toContain('tsx');
  expect(packageNames.filter((name) => lockfile.packages[`node_modules/${name}`].dev)).toEqual([]);
});

test('a database that the dev entry used is refused', async ({ deployment }) => {
  await withClient(deployment.database.url, claimDatabase);

  await expect(deployment.startServer()).rejects.toThrow(
    'Exit code 1: DATABASE_URL names a development database',
  );
});

test('three processes start at once on an empty database', async ({ deployment }) => {
  const servers = await Promise.all([1, 2, 3].map(() => deployment.startServer({ PORT: '0' })));

  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('without Stripe and Twilio, their features are off', async ({ deployment }) => {
  await deployment.startServer({
    STRIPE_SECRET_KEY: '',
    STRIPE_PUBLISHABLE_KEY: '',
    STRIPE_WEBHOOK_SECRET: '',
  });

  const response = await fetch(`${deployment.url}/v1/config`);
  expect(await response.json()).toMatchObject({
    paymentMethods: ['driver'],
    canText: false,
    canMaskCalls: false,
  });
});

test('SIGTERM lets a request in progress finish', async ({ deployment }) => {
  const server = await deployment.startServer();
  const rider = await deployment.signIn('rider@example.com');
  deployment.osrm.intercept(async (request, respond) => {
    server.sendSignal('SIGTERM');
    await server.waitForLog('Stopping');
    return respond(request);
  });

  const quote = await rider.call(quoteRoute, { body: { pickup, dropoff } });

  expect(quote.distanceKm).toBe(5);
  expect(await server.exitCode).toBe(0);
});

test('SIGHUP loads a renewed certificate', async ({ deployment }) => {
  const server = await deployment.startServer();
  const renewedCertificate = await writeCertificate(deployment.env);

  server.sendSignal('SIGHUP');
  await server.waitForLog('Reloaded the certificate');

  const dispatcher = new Agent({ connect: { ca: renewedCertificate } });
  expect((await fetch(`${server.url}/health`, { dispatcher })).status).toBe(200);
});

test('a damaged key file is named in the error', async ({ deployment }) => {
  await writeFile(deployment.env.TLS_KEY_FILE, '-----BEGIN truncated');

  await expect(deployment.startServer()).rejects.toThrow(
    'Exit code 1: Cannot load TLS_CERT_FILE and TLS_KEY_FILE',
  );
});

test('the metrics count a failed provider call', async ({ deployment }) => {
  const { metricsUrl } = await deployment.startServer();
  const rider = await deployment.signIn('rider@example.com');
  deployment.osrm.intercept(() => ({ status: 502, body: {} }));

  await rider.send(quoteRoute, { body: { pickup, dropoff } });

  expect(await (await fetch(`${metricsUrl}/metrics`)).text()).toContain(
    'taxi_provider_call_seconds_count{provider="osrm",method="route",outcome="error"} 1',
  );
});

test('first-agent prints its usage when the name is missing', async ({ deployment }) => {
  await expect(deployment.runFirstAgent('noor@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage: npm run first-agent'),
  });
});

test('first-agent refuses a rider who has a reservation', async ({ deployment }) => {
  await deployment.startServer();
  const rider = await deployment.signIn('noor@example.com');
  await createBooking({ clock }, rider);

  await expect(deployment.runFirstAgent('noor@example.com', 'Noor')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('has an open trip or reservation'),
  });
});
