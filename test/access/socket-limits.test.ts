import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import {
  MAX_JSON_DEPTH,
  MAX_PAYLOAD_BYTES,
  rates,
  socketLimits,
} from '@resort-taxi/server/platform/limits.ts';
import { announce } from '@resort-taxi/server/platform/live/messages.ts';
import { inTransaction } from '@resort-taxi/server/platform/transaction.ts';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { openSocket } from '../support/socket.ts';
import { startWorld } from '../support/world.ts';

const MESSAGE_TOO_BIG = 1009;
let world, serverSockets;

beforeAll(async () => {
  world = await startWorld({
    extend: (http) => void (serverSockets = http.websocketServer.clients),
  });
});
afterEach(async () => {
  for (const socket of serverSockets) socket.terminate();
  await expect.poll(() => serverSockets.size).toBe(0);
});
afterAll(() => world.stop());

async function exhaustRequestLimit(user) {
  const live = await user.connect();
  for (let count = 0; count < rates.requests.burst; count++) live.send({ type: 'unwatch_fleet' });
  return live.next({ type: 'refused' });
}

test('an oversized message closes its socket', async () => {
  const live = await (await world.driver()).connect();

  live.send({ type: 'positions', ref: 1, points: ['a'.repeat(MAX_PAYLOAD_BYTES)] });

  expect(await live.closed).toBe(MESSAGE_TOO_BIG);
});

test('a message nested too deeply closes its socket', async () => {
  const live = await (await world.driver()).connect();
  const points = JSON.parse('['.repeat(MAX_JSON_DEPTH) + ']'.repeat(MAX_JSON_DEPTH));

  live.send({ type: 'positions', ref: 1, points });

  expect(await live.closed).toBe(closeCodes.badMessage);
});

test('messages beyond the request limit are refused', async () => {
  expect(await exhaustRequestLimit(await world.rider())).toMatchObject({
    code: 'too_many_requests',
  });
});

test('a hello beyond the request limit closes its socket', async () => {
  const rider = await world.rider();
  await exhaustRequestLimit(rider);
  const live = await openSocket(world.url);

  live.send({ type: 'hello', token: rider.token });

  expect(await live.closed).toBe(closeCodes.overLimit);
});

test('a user’s socket beyond the limit is closed', async () => {
  const rider = await world.rider();
  await Promise.all(Array.from({ length: socketLimits.perUser }, () => rider.connect()));
  const live = await openSocket(world.url);

  live.send({ type: 'hello', token: rider.token });

  expect(await live.closed).toBe(closeCodes.overLimit);
});

test('a network’s socket beyond the limit before hello is closed', async () => {
  await Promise.all(
    Array.from({ length: socketLimits.beforeHelloPerNetwork }, () => openSocket(world.url)),
  );

  const live = await openSocket(world.url);

  expect(await live.closed).toBe(closeCodes.overLimit);
});

test('a socket that sends no hello is closed after the timeout', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => vi.useRealTimers());
  const live = await openSocket(world.url);

  vi.advanceTimersByTime(socketLimits.helloTimeoutMs);

  expect(await live.closed).toBe(closeCodes.badMessage);
});

test('a socket that stops reading is dropped', async () => {
  const rider = await world.rider();
  (await rider.connect()).socket.pause();
  const sendMegabyte = () =>
    inTransaction(world.context, async (tx) => {
      for (let index = 0; index < 200; index++)
        announce(tx, String(index).padEnd(5000), { userId: rider.id });
    });

  // The kernel buffers several megabytes before the server's own buffer grows.
  for (let megabytes = 0; megabytes < 40 && serverSockets.size > 0; megabytes++)
    await sendMegabyte();

  expect(serverSockets.size).toBe(0);
});
