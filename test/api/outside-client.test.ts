// Installed phones and outside clients rely on these names. The file imports nothing from the
// contract, so that renaming a route or a field fails it. Its tests share one server, in order.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { databaseUrl, withMaintenanceClient } from '@resort-taxi/dev/database/address.ts';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import WebSocket from 'ws';

const databaseName = `resort_taxi_test_${randomUUID().replaceAll('-', '')}`;
const getPoint = (index) => ({ lat: 50.1 + 0.00037472 * index, lng: -122.95 });
const stops = {
  pickup: { label: 'Lodge', ...getPoint(0) },
  dropoff: { label: 'Lake', ...getPoint(120) },
};
const buildRide = (fields = {}) => ({
  id: randomUUID(),
  ...stops,
  paymentMethod: 'driver',
  ...fields,
});
const addSeconds = (time, seconds) => new Date(Date.parse(time) + seconds * 1000).toISOString();
const anyInstant = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const cardRide = buildRide({ paymentMethod: 'card' });
const tripPath = `/v1/trips/${cardRide.id}`;
let server, url, anonymous, agent, rider, driver;

async function startDevServer() {
  const env = { ...process.env, PORT: '0', DEMO: '0', DATABASE_URL: databaseUrl(databaseName) };
  const stdio = ['ignore', 'pipe', 'inherit'];
  server = spawn('npm', ['run', '--silent', 'dev:server'], { env, stdio, detached: true });
  const [readyLine] = await once(createInterface(server.stdout), 'line');
  [url] = /http:\S+/.exec(readyLine);
}

/** Signals the process group, because npm runs the server in a child process. */
async function stopDevServer() {
  process.kill(-server.pid, 'SIGKILL');
  await once(server, 'close');
}

function createClient(token) {
  function send(request, body, contentType = 'application/json') {
    const [method, path] = request.split(' ');
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': contentType }),
    };
    return fetch(url + path, {
      method,
      headers,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }
  async function call(...request) {
    const response = await send(...request);
    const json = await response.json();
    expect(response.status, `${request[0]}: ${json.message}`).toBe(200);
    return json;
  }
  /** Also checks that a repeat returns the first result. */
  async function callTwice(...request) {
    const first = await call(...request);
    const { id, status, tripId } = await call(...request);
    expect([id, status, tripId]).toEqual([first.id, first.status, first.tripId]);
    return first;
  }
  async function connect(hello, ...laterMessages) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/v1/live`);
    const received = [];
    socket.on('message', (data) => received.push(JSON.parse(data)));
    await once(socket, 'open');
    for (const message of [{ type: 'hello', token, ...hello }, ...laterMessages])
      socket.send(JSON.stringify(message));
    await waitForMessage(received, { type: 'ready', now: anyInstant });
    return received;
  }
  return { send, call, callTwice, connect };
}

const waitForMessage = (received, fields) =>
  expect.poll(() => received).toContainEqual(expect.objectContaining(fields));
const advanceClock = async (advanceSeconds) =>
  (await anonymous.call('POST /dev/clock', { advanceSeconds })).now;

async function signIn(contact) {
  await anonymous.call('POST /v1/auth/code', { contact });
  const { items } = await anonymous.call(`GET /dev/messages?to=${contact}`);
  expect(items.at(-1).channel).toBe(contact.includes('@') ? 'email' : 'sms');
  const [code] = /\d{6}/.exec(items.at(-1).text);
  const { token, user } = await anonymous.call('POST /v1/auth/session', { contact, code });
  return { id: user.id, role: user.role, ...createClient(token) };
}

async function goOnline(client) {
  await client.call('PUT /v1/driver/status', { online: true });
  await client.call('POST /v1/driver/positions', {
    points: [{ ...getPoint(0), at: await advanceClock(0) }],
  });
}

const waitForOffer = (client, tripId) =>
  expect
    .poll(() => client.call('GET /v1/driver/offer'))
    .toMatchObject({ offer: { tripId, expiresAt: anyInstant } });

beforeAll(async () => {
  await startDevServer();
  anonymous = createClient();
  await anonymous.call('GET /health');
  [agent, rider, driver] = await Promise.all(
    ['agent', 'rider', 'driver1'].map((name) => signIn(`${name}@example.com`)),
  );
});

afterAll(async () => {
  await stopDevServer();
  await withMaintenanceClient((client) =>
    client.query(`drop database if exists ${databaseName} with (force)`),
  );
});

test('the seeded accounts have their roles', () => {
  expect([agent.role, rider.role, driver.role]).toEqual(['agent', 'rider', 'driver']);
});

test('OpenAPI describes a route’s required fields', async () => {
  const { paths } = await anonymous.call('GET /v1/openapi.json');
  const { schema } = paths['/v1/trips'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['id', 'pickup', 'dropoff', 'paymentMethod']);
});

test('a phone number signs up, sets a name, requests deletion and signs out', async () => {
  const user = await signIn('+16049380131');
  await user.call('PATCH /v1/me', { name: 'Kai' });
  expect(await user.call('GET /v1/me')).toMatchObject({ id: user.id, role: 'rider', name: 'Kai' });
  await user.callTwice('POST /v1/me/deletion', {});
  await user.call('DELETE /v1/auth/session');
  expect((await user.send('GET /v1/me')).status).toBe(401);
});

test('a quote has its fixed fields', async () => {
  const fields = 'distanceKm minutes fareCents taxCents totalCents holdCents approximate'.split(
    ' ',
  );
  expect(Object.keys(await rider.call('POST /v1/quotes', stops))).toEqual(
    expect.arrayContaining(fields),
  );
});

test('a card ending in 0002 saves, then is declined at the request', async () => {
  await rider.call('POST /v1/cards', { token: '4000000000000002' });
  const response = await rider.send('POST /v1/trips', buildRide({ paymentMethod: 'card' }));
  expect([response.status, await response.json()]).toEqual([
    402,
    { code: 'card_declined', message: 'Card declined' },
  ]);
  expect(await rider.call('GET /v1/trips')).toEqual({ items: [], next: null });
});

test('a requested ride is offered, accepted and watched', async () => {
  await rider.call('POST /v1/cards', { token: '4242424242424242' });
  await goOnline(driver);
  const driverMessages = await driver.connect();
  expect(await rider.callTwice('POST /v1/trips', cardRide)).toMatchObject({
    status: 'requested',
    paymentStatus: 'authorized',
    driver: null,
  });
  await waitForMessage(driverMessages, { type: 'offer', tripId: cardRide.id, seq: 1 });
  await driver.callTwice(`POST ${tripPath}/accept`, {});

  const position = { ...getPoint(0), at: anyInstant };
  expect((await rider.call(`GET ${tripPath}`)).driver).toMatchObject({
    name: 'Sam Kowalski',
    plate: 'WT1 04A',
    position,
  });
  const riderMessages = await rider.connect({}, { type: 'watch', tripId: cardRide.id });
  await waitForMessage(riderMessages, { type: 'position', tripId: cardRide.id, ...position });
});

test('the ride is driven, billed and captured', async () => {
  await driver.callTwice(`POST ${tripPath}/arrive`, {});
  const startedAt = await advanceClock(0);
  await driver.callTwice(`POST ${tripPath}/start`, { at: startedAt });
  await advanceClock(600);
  const track = Array.from({ length: 121 }, (_, index) => ({
    ...getPoint(index),
    at: addSeconds(startedAt, index * 5),
  }));
  const points = [{ ...track[0], lat: 999 }, ...track];
  expect(await driver.call('POST /v1/driver/positions', { points })).toMatchObject({
    stored: 121,
    rejected: 1,
    now: anyInstant,
  });
  await driver.callTwice(`POST ${tripPath}/end`, { at: track.at(-1).at });

  expect(await rider.call(`GET ${tripPath}/receipt`)).toMatchObject({
    distanceKm: 5,
    baseFareCents: 400,
    distanceFareCents: 1100,
    timeFareCents: 450,
    adjustmentCents: 0,
    cancelFeeCents: 0,
    taxCents: 98,
    totalCents: 2048,
  });
  await expect
    .poll(() => rider.call(`GET ${tripPath}`))
    .toMatchObject({ paymentStatus: 'captured' });
});

test.for(['accept', 'arrive', 'start', 'end'])('%s can be repeated after the end', async (step) => {
  expect(await driver.call(`POST ${tripPath}/${step}`, {})).toMatchObject({ id: cardRide.id });
});

test('a hello replays the messages after its sequence number', async () => {
  const listStatuses = async (after) =>
    (await rider.connect({ after })).filter(({ type }) => type === 'trip_status');
  const replayed = await listStatuses(0);
  expect(replayed.map(({ status }) => status).join(' ')).toBe(
    'requested accepted arriving arrived in_progress completed',
  );
  expect(await listStatuses(replayed.at(-2).seq)).toMatchObject([
    { tripId: cardRide.id, status: 'completed' },
  ]);
});

test('the receipts report has the ride, in dollars', async () => {
  const today = (await advanceClock(0)).slice(0, 10);
  const response = await agent.send(`GET /v1/reports/receipts.csv?from=2020-01-01&to=${today}`);
  expect(parse(await response.text(), { columns: true })).toMatchObject([
    { trip_id: cardRide.id, pickup: 'Lodge', total: '20.48' },
  ]);
});

test('a card ending in 0119 fails at capture', async () => {
  await advanceClock(600);
  await goOnline(driver);
  await rider.call('POST /v1/cards', { token: '4000000000000119' });
  const { id } = await rider.call('POST /v1/trips', buildRide({ paymentMethod: 'card' }));
  await waitForOffer(driver, id);
  for (const step of ['accept', 'arrive', 'start', 'end'])
    await driver.call(`POST /v1/trips/${id}/${step}`, {});
  await expect
    .poll(() => rider.call('GET /v1/trips'))
    .toMatchObject({ items: [{ id, paymentStatus: 'failed' }, { id: cardRide.id }] });
});

test.for([
  [{ passengers: 6 }, 'driver2'],
  [{ skis: true }, 'driver2'],
  [{ wheelchair: true }, 'driver3'],
])('a ride that needs %j goes to %s, and can be declined and cancelled', async ([needs, name]) => {
  const fittingDriver = await signIn(`${name}@example.com`);
  await goOnline(fittingDriver);
  const { id } = await rider.call('POST /v1/trips', buildRide({ needs }));
  await waitForOffer(fittingDriver, id);
  await fittingDriver.callTwice(`POST /v1/trips/${id}/decline`, {});
  expect(await fittingDriver.call('GET /v1/driver/offer')).toEqual({ offer: null });
  expect((await rider.callTwice(`POST /v1/trips/${id}/cancel`, {})).status).toBe('cancelled');
});

test('a driver can go online only between verification and suspension', async () => {
  const pending = await signIn('pending@example.com');
  const canGoOnline = async () =>
    (await pending.send('PUT /v1/driver/status', { online: true })).ok;
  expect(await canGoOnline()).toBe(false);
  await agent.callTwice(`POST /v1/drivers/${pending.id}/verify`, {});
  expect(await canGoOnline()).toBe(true);
  await agent.callTwice(`POST /v1/drivers/${pending.id}/suspend`, { reason: 'Any text' });
  expect(await canGoOnline()).toBe(false);
});

test('a support thread holds what people wrote, oldest first', async () => {
  const id = randomUUID();
  await rider.callTwice('POST /v1/support/threads', { id, category: 'lost_item', text: 'Goggles' });
  await agent.callTwice(`POST /v1/support/threads/${id}/messages`, {
    id: randomUUID(),
    text: 'Found',
  });
  const messages = [{ text: 'Goggles' }, { text: 'Found' }];
  for (const client of [rider, agent]) {
    expect(await client.call('GET /v1/support/threads')).toMatchObject({ items: [{ id }] });
    expect(await client.call(`GET /v1/support/threads/${id}`)).toMatchObject({
      tripId: null,
      status: 'answered',
      messages,
    });
  }
});

test('a reservation has no trip until it falls due', async () => {
  const booking = buildRide({ pickupAt: addSeconds(await advanceClock(0), 7200) });
  expect(await rider.callTwice('POST /v1/bookings', booking)).toMatchObject({
    id: booking.id,
    tripId: null,
  });
  await advanceClock(7200);
  expect((await rider.call(`GET /v1/bookings/${booking.id}`)).tripId).toEqual(expect.any(String));
});

test('an agent’s booking for just past dispatches at once', async () => {
  const guest = { name: 'Ms Tanaka', phone: '604-555-0142' };
  const booking = buildRide({ guest, pickupAt: addSeconds(await advanceClock(0), -30) });
  expect((await agent.callTwice('POST /v1/bookings', booking)).tripId).toEqual(expect.any(String));
});

test.for([
  ['previews', '?preview=1', 50.11, []],
  ['adds', '', 50.11, [{ lat: 50.11 }]],
  ['updates by label', '', 50.12, [{ lat: 50.12 }]],
])('a places import %s', async ([, query, lat, expected]) => {
  await agent.call(
    `POST /v1/places/import${query}`,
    `label,lat,lng\nHut,${lat},-122.95`,
    'text/csv',
  );
  const { items } = await rider.call('GET /v1/places');
  expect(items.filter(({ label }) => label === 'Hut')).toMatchObject(expected);
});

test('the clock does not go back across a restart', async () => {
  const timeBeforeRestart = Date.parse(await advanceClock(0));
  await stopDevServer();
  await startDevServer();
  expect(Date.parse(await advanceClock(0))).toBeGreaterThan(timeBeforeRestart);
});
