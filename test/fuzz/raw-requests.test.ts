import { randomUUID } from 'node:crypto';
import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createImage } from '../support/documents.ts';
import { startWorld } from '../support/world.ts';
import { texts } from './edge-values.ts';

let world, manager;

beforeAll(async () => {
  world = await startWorld();
  manager = await world.agent();
});
afterAll(() => world.stop());

const sendRaw = (path, { headers, ...options } = {}) =>
  fetch(world.url + path, {
    ...options,
    headers: { authorization: `Bearer ${manager.token}`, ...headers },
  });

test.for([
  '/v1/trips/%',
  '/v1/trips/%00',
  '/v1/trips/%ED%A0%80',
  `/v1/trips/${'a'.repeat(200)}`,
  '/v1/trips/search?q=%00',
  '/v1/trips/search?q=%ED%A0%80',
  '/v1/trips/search?q=a&q=b',
  '/v1/trips?__proto__=1&limit[]=1&cursor=',
])('the malformed URL %s causes no server error', async (path) => {
  expect((await sendRaw(path)).status).toBeLessThan(500);
});

test.for(['{', '[]', '"text"', '{"name":1e999}', '{"__proto__":{"role":"agent"}}', '\0'])(
  'the malformed body %j is refused as invalid',
  async (body) => {
    const headers = { 'content-type': 'application/json' };

    const response = await sendRaw('/v1/me', { method: 'PATCH', headers, body });

    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  },
);

test.for([
  ['authorization', 'Bearer a.b.c'],
  ['accept-language', '__proto__;q=ÿ'],
  ['content-type', ';;'],
  ['content-encoding', 'gzip'],
])('the header %s: %s causes no server error', async ([name, value]) => {
  const headers = { 'content-type': 'application/json', [name]: value };

  const response = await sendRaw('/v1/me', { method: 'PATCH', headers, body: '{}' });

  expect(response.status).toBeLessThan(500);
});

test('no CSV import causes a server error', async () => {
  const buildCsv = (text, encoding) =>
    Buffer.from(`\ufefflabel,lat,lng\n"${text.replaceAll('"', '""')}",50.1,-122.95`, encoding);
  const examples = texts.flatMap((text) => [[buildCsv(text, 'utf8')], [buildCsv(text, 'utf16le')]]);

  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ size: 'medium' }), async (file) => {
      expect((await manager.send(placeRoutes.importCsv, { file })).status).toBeLessThan(500);
    }),
    { seed: 1, examples, numRuns: 40 },
  );
});

test('no truncated photo causes a server error', async () => {
  const driver = await world.driver();
  const images = await Promise.all(
    ['png', 'jpeg', 'tiff', 'webp'].map((format) => createImage(8, 8).toFormat(format).toBuffer()),
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...images), fc.nat(80), async (image, byteCount) => {
      const input = {
        query: { id: randomUUID(), kind: 'photo' },
        file: image.subarray(0, byteCount),
      };
      expect((await driver.send(documentRoutes.upload, input)).status).toBeOneOf([200, 415]);
    }),
    { seed: 1, numRuns: 25 },
  );
});
