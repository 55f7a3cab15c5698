import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { secureResponses } from '@resort-taxi/production/http/security.ts';
import { webApp } from '@resort-taxi/production/http/web-app.ts';
import { readSettings } from '@resort-taxi/production/settings/settings.ts';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { requiredSettings } from './required-settings.ts';

const PROXY = '10.0.0.2';
const script = `entry-${'a1'.repeat(16)}.js`;

/** The web app behind a proxy. Each file holds its own name. */
async function serve(changes = {}) {
  const root = await mkdtemp(join(tmpdir(), 'resort-taxi-web-'));
  onTestFinished(() => rm(root, { recursive: true }));
  for (const file of ['index.html', script, `${script}.br`, `${script}.gz`, `${script}.map`]) {
    await writeFile(join(root, file), file);
  }
  const http = Fastify({ trustProxy: [PROXY] });
  await secureResponses(
    http,
    readSettings({ ...requiredSettings, TRUSTED_PROXIES: PROXY, ...changes }),
  );
  http.register(webApp, {
    root,
    mapStyles: { light: 'https://a.example/', dark: 'https://b.example/' },
  });
  http.get('/health', () => ({}));
  return (url, headers = {}, remoteAddress = PROXY) =>
    http.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': 'https', ...headers } });
}

test('scripts come compressed and are cached for good', async () => {
  const get = await serve();
  for (const [accepted, suffix] of Object.entries({
    'br, gzip': '.br',
    gzip: '.gz',
    identity: '',
  })) {
    expect(await get(`/${script}`, { 'accept-encoding': accepted })).toMatchObject({
      body: script + suffix,
      headers: { vary: 'accept-encoding', 'cache-control': expect.stringContaining('immutable') },
    });
  }
});

test.each(['/', '/trips/42?tab=a.b', '/agent/drivers'])(
  '%s is the app, checked anew each visit',
  async (url) => {
    const get = await serve();
    expect(await get(url)).toMatchObject({
      body: 'index.html',
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test.each(['/v1/nothing', '/dev/messages', '/metrics', '/old-script.js', `/${script}.map`])(
  '%s is not found',
  async (url) => {
    const get = await serve();
    expect((await get(url)).statusCode).toBe(404);
  },
);

test('the map’s style is wherever the settings say', async () => {
  const get = await serve();
  expect((await get('/map/dark.json')).headers.location).toBe('https://b.example/');
});

test('only the named proxy can say that a request was encrypted', async () => {
  const get = await serve();
  expect((await get('/', { 'x-forwarded-proto': 'http' })).statusCode).toBe(403);
  expect((await get('/', {}, '10.0.0.3')).statusCode).toBe(403);
  expect((await get('/health', {}, '10.0.0.3')).statusCode).toBe(200);
});

test('the content policy lets Stripe in only where it is used', async () => {
  const policy = async (changes) =>
    (await (await serve(changes))('/')).headers['content-security-policy'];
  expect(await policy()).toContain("script-src 'self';");
  expect(await policy()).not.toContain('stripe');
  expect(
    await policy({
      STRIPE_SECRET_KEY: 'sk_1',
      STRIPE_PUBLISHABLE_KEY: 'pk_1',
      STRIPE_WEBHOOK_SECRET: 'whsec_1',
    }),
  ).toMatch(/script-src [^;]*js\.stripe\.com.*frame-src [^;]*hooks\.stripe\.com/);
});
