import { randomUUID } from 'node:crypto';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, dropoff, north, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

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
