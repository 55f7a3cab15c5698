import { randomUUID } from 'node:crypto';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, dropoff, north, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { openSocket } from '@resort-taxi/test/support/socket.ts';
import { expect } from 'vitest';
import { socketLimits } from '../platform/limits.ts';

async function shareTrip(world, status) {
  const ride = await rideUntil(world, status);
  const { url } = await ride.rider.call(sharingRoutes.createLink, about(ride.trip));
  const token = url.split('/').at(-1);
  const openLink = () => world.client().call(sharingRoutes.getSharedTrip, { params: { token } });
  return { ...ride, url, token, openLink };
}

test('a link is on the public origin and has a 128-bit token', async ({ world }) => {
  const { url } = await shareTrip(world, 'accepted');
  expect(url).toMatch(/^https:\/\/taxi\.example\.com\/share\/[0-9a-f]{32}$/);
});

test('a link shows the cab, its position and the ETA, and nothing else', async ({ world }) => {
  const { driver, openLink } = await shareTrip(world, 'in_progress');
  await world.advance(60);
  await driver.moveTo(north(pickup, 500));
  const now = world.clock.now().toISOString();
  expect(await openLink()).toEqual({
    status: 'in_progress',
    now,
    stops: { pickup, dropoff },
    cab: {
      cabNumber: driver.cabNumber,
      vehicleMake: 'Toyota Prius',
      vehicleColour: 'White',
      plate: driver.plate,
      position: { ...north(pickup, 500), at: now, heading: 0 },
    },
    etaSeconds: 527,
  });
});

test('sharing twice returns the same link', async ({ world }) => {
  const { rider, trip, url } = await shareTrip(world, 'accepted');
  expect(await rider.call(sharingRoutes.createLink, about(trip))).toEqual({ url });
});

test('a link shows only the status once the trip has ended', async ({ world }) => {
  const { driver, trip, openLink } = await shareTrip(world, 'in_progress');
  await driver.call(tripRoutes.end, about(trip));
  expect(await openLink()).toMatchObject({ status: 'completed', stops: null, cab: null });
});

test('a link expires a day after the trip has ended', async ({ world }) => {
  const { driver, trip, openLink } = await shareTrip(world, 'in_progress');
  await driver.call(tripRoutes.end, about(trip));
  await world.advance(DAY);
  await expect(openLink()).rejects.toMatchObject({ status: 404 });
});

test('a revoked link stays revoked when the rider shares again', async ({ world }) => {
  const { rider, trip, openLink } = await shareTrip(world, 'accepted');
  await rider.call(sharingRoutes.revokeLink, about(trip));
  await rider.call(sharingRoutes.createLink, about(trip));
  await expect(openLink()).rejects.toMatchObject({ status: 404 });
});

test('a link follows a replacement cab', async ({ world }) => {
  const { rider, driver, trip, openLink } = await shareTrip(world, 'accepted');
  await driver.call(tripRoutes.cancel, about(trip));
  await driver.call(driverRoutes.setStatus, { body: { online: false } });
  const replacement = await world.driver({ at: pickup });
  const nextTrip = await rider.call(tripRoutes.searchAgain, about(trip, { id: randomUUID() }));
  await world.advance();
  await replacement.call(dispatchRoutes.accept, about(nextTrip));
  expect((await openLink()).cab.plate).toBe(replacement.plate);
});

test.for(['getLink', 'createLink', 'revokeLink'])(
  '%s is 404 for the driver and for another rider',
  async (routeName, { world }) => {
    const { driver, trip } = await shareTrip(world, 'accepted');
    for (const caller of [driver, await world.rider()])
      expect((await caller.send(sharingRoutes[routeName], about(trip))).status).toBe(404);
  },
);

test('the token never reaches the log', async ({ world }) => {
  const { token, openLink } = await shareTrip(world, 'accepted');
  await openLink();
  await fetch(`${world.url}/share/${token}`);
  await fetch(`${world.url}/v1/shared-trips/${token}%zz`);
  const log = JSON.stringify(world.logs);
  expect(log).toContain(sharingRoutes.getSharedTrip.path);
  expect(log).not.toContain(token);
});

async function connectViewer(world, token) {
  const socket = await openSocket(world.url);
  socket.send({ type: 'viewer_hello', token });
  return socket;
}

async function watchSharedTrip(world, status) {
  const share = await shareTrip(world, status);
  const socket = await connectViewer(world, share.token);
  await socket.next({ type: 'shared_trip' });
  const getLatestTrip = () => socket.messages.findLast(({ type }) => type === 'shared_trip').trip;
  return { ...share, socket, getLatestTrip };
}

test('a viewer’s socket receives exactly what the link shows', async ({ world }) => {
  const { getLatestTrip, openLink } = await watchSharedTrip(world, 'in_progress');
  expect(getLatestTrip()).toEqual({ ...(await openLink()), etaSeconds: expect.any(Number) });
});

test('a viewer receives each new position', async ({ world }) => {
  const { driver, getLatestTrip } = await watchSharedTrip(world, 'in_progress');
  await world.advance(60);
  await driver.moveTo(north(pickup, 500));
  await expect.poll(() => getLatestTrip().cab.position).toMatchObject(north(pickup, 500));
});

test('a viewer receives each new status', async ({ world }) => {
  const { driver, trip, getLatestTrip } = await watchSharedTrip(world, 'in_progress');
  await driver.call(tripRoutes.end, about(trip));
  await expect.poll(getLatestTrip).toMatchObject({ status: 'completed', cab: null });
});

test('revoking a link disconnects its viewers', async ({ world }) => {
  const { rider, trip, socket } = await watchSharedTrip(world, 'accepted');
  await rider.call(sharingRoutes.revokeLink, about(trip));
  expect(await socket.closed).toBe(closeCodes.signedOut);
});

test('a viewer with an unknown token is disconnected without a message', async ({ world }) => {
  const socket = await connectViewer(world, '0'.repeat(32));
  expect(await socket.closed).toBe(closeCodes.signedOut);
  expect(socket.messages).toEqual([]);
});

test('a viewer cannot send the messages of a session', async ({ world }) => {
  const { trip, socket } = await watchSharedTrip(world, 'accepted');
  socket.send({ type: 'watch', tripId: trip.id });
  expect(await socket.closed).toBe(closeCodes.badMessage);
});

test('a link refuses viewers beyond its limit', async ({ world }) => {
  const { token } = await shareTrip(world, 'accepted');
  for (let count = 0; count < socketLimits.perShareLink; count++) {
    await (await connectViewer(world, token)).next({ type: 'ready' });
  }
  expect(await (await connectViewer(world, token)).closed).toBe(closeCodes.overLimit);
});
