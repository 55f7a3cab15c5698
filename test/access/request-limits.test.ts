import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { configRoute } from '@resort-taxi/domain/contract/config.ts';
import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { MAX_JSON_DEPTH, MAX_PAYLOAD_BYTES, rates } from '@resort-taxi/server/platform/limits.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../support/client.ts';
import { addPlace } from '../support/places.ts';
import { pickup } from '../support/rides.ts';
import { openThread } from '../support/threads.ts';
import { startWorld } from '../support/world.ts';

let world, serverClients;

beforeAll(async () => {
  world = await startWorld({ settings: { trustedProxies: ['127.0.0.1'] } });
  const secondServer = await world.addServer();
  serverClients = [world.client(), createClient(() => secondServer.url)];
});
afterAll(() => world.stop());

/** Returns how many of `requestCount` requests received each status. */
async function countStatuses(requestCount, sendRequest) {
  const counts = {};
  for (let index = 0; index < requestCount; index++) {
    const response = await sendRequest(index);
    await response.arrayBuffer();
    counts[response.status] = (counts[response.status] ?? 0) + 1;
  }
  return counts;
}

/** The proxy header only names the client; the request goes to the test's own server. */
const sendFrom = (address, route = accountRoutes.me) =>
  world.client().send(route, { headers: { 'x-forwarded-for': address } });

const updateProfile = async (input) => (await world.rider()).call(accountRoutes.updateMe, input);

test('an oversized body is refused with the limit', async () => {
  await expect(
    updateProfile({ body: { name: 'a'.repeat(MAX_PAYLOAD_BYTES) } }),
  ).rejects.toMatchObject({
    status: 413,
    message: 'The request is too large: the limit is 0.5 MB',
  });
});

test.for([MAX_JSON_DEPTH, 200_000])(
  'a field nested %i deep is refused with the limit',
  async (depth) => {
    const file = `{"extra":${'['.repeat(depth)}${']'.repeat(depth)}}`;

    await expect(
      updateProfile({ file, headers: { 'content-type': 'application/json' } }),
    ).rejects.toMatchObject({
      status: 400,
      message: 'The request is not valid: the nesting limit is 32 levels',
    });
  },
);

test('a body of another content type is refused instead of ignored', async () => {
  const input = { body: { name: 'Kai' }, headers: { 'content-type': 'text/plain' } };

  await expect(updateProfile(input)).rejects.toMatchObject({ status: 415, code: 'not_json' });
});

test('a thousand invalid values give a short message', async () => {
  const refusal = await addPlace(await world.agent(), { aliases: Array(1000).fill(0) }).catch(
    (error) => error,
  );

  expect(refusal.message).toMatch(/^The request is not valid: .{1,500}$/);
});

test('an address gets its burst, then one request per refill', async () => {
  const { burst, refillPerSecond } = rates.requests;
  const send = () => sendFrom('192.0.2.1');
  expect(await countStatuses(burst + 1, send)).toEqual({ 401: burst, 429: 1 });

  world.clock.advance(1 / refillPerSecond);

  expect(await countStatuses(2, send)).toEqual({ 401: 1, 429: 1 });
});

test('the addresses of one IPv6 network share a limit', async () => {
  await countStatuses(rates.requests.burst, (index) => sendFrom(`2001:db8:0:1::${index}`));

  expect((await sendFrom('2001:db8:0:1:ffff::1', configRoute)).status).toBe(429);
  expect((await sendFrom('2001:db8:0:2::1', configRoute)).status).toBe(200);
});

test('a route’s daily writes run out without blocking an emergency', async () => {
  const rider = await world.rider();
  await countStatuses(rates.customerWrites.burst, () => rider.send(supportRoutes.create));

  await expect(openThread(rider)).rejects.toMatchObject({ status: 429, retryAfterSeconds: 173 });
  const emergency = await rider.call(safetyRoutes.raiseEmergency, { body: { id: randomUUID() } });
  expect(emergency.status).toBe('raised');
});

test('a driver’s fixes are limited, and the refusal says when to retry', async () => {
  const driver = await world.driver();
  const points = Array(1000).fill({ ...pickup, at: world.clock.now().toISOString() });
  for (let count = 0; count < rates.fixes.burst; count += points.length)
    await driver.upload(points);

  await expect(driver.upload(points)).rejects.toMatchObject({
    status: 429,
    retryAfterSeconds: 200,
  });
});

/** Sends `requestCount` requests at once, alternating between the two servers. */
const sendToBothServers = (requestCount, route, body) =>
  Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      serverClients[index % 2].send(route, { body }),
    ),
  );

async function requestCode(contact) {
  await world.client().call(accountRoutes.sendCode, { body: { contact } });
  return /\d{6}/.exec(world.providers.mailbox.to(contact).at(-1).text)[0];
}

test('two servers send a contact five codes between them', async () => {
  const contact = 'five.codes@example.com';

  await sendToBothServers(12, accountRoutes.sendCode, { contact });

  expect(world.providers.mailbox.to(contact)).toHaveLength(5);
});

test('five wrong tries across two servers invalidate a code', async () => {
  const contact = 'five.tries@example.com';
  const code = await requestCode(contact);

  await sendToBothServers(5, accountRoutes.signIn, { contact, code: 'wrong' });

  await expect(
    world.client().call(accountRoutes.signIn, { body: { contact, code } }),
  ).rejects.toMatchObject({ code: 'wrong_code' });
});

test('a code signs in once across two servers', async () => {
  const contact = 'single.use@example.com';

  const responses = await sendToBothServers(4, accountRoutes.signIn, {
    contact,
    code: await requestCode(contact),
  });

  expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
});
