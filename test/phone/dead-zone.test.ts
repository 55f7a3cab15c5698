import { randomUUID } from 'node:crypto';
import { startHail } from '@resort-taxi/app/driver/shift/start-hail.ts';
import { Unreachable } from '@resort-taxi/app/sync/errors.ts';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { configRoute } from '@resort-taxi/domain/contract/config.ts';
import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, dropoff, north, pickup, rideUntil } from '../support/rides.ts';
import {
  acceptBaseTrip,
  BASE_RECEIPT,
  offerBaseTrip,
  readReceipt,
  startBaseTrip,
  startPhone,
} from './connected-phone.ts';

async function driveWholeRide(cab) {
  await cab.shift.steps.arrive();
  await cab.shift.steps.start();
  await cab.driveBaseTrip();
  await cab.shift.steps.end();
}

test('a trip ended in a dead zone shows its fare at once and gets one receipt for the same', async ({
  world,
}) => {
  const ride = await startBaseTrip(world);
  const { cab } = ride;
  await cab.driveBaseTrip(1, 96);
  cab.cutSignal();
  await cab.driveBaseTrip(97, 120);

  await cab.shift.steps.end();
  expect(cab.getMeterTotalCents()).toBe(2048);

  await cab.restartApp();
  await cab.advanceTime(20 * 60);
  expect(cab.getJobTrip().status).toBe('completed');
  expect(cab.getMeterTotalCents()).toBe(2048);

  await cab.restoreSignal();
  expect(await readReceipt(ride)).toMatchObject(BASE_RECEIPT);
  expect(await world.db.selectFrom('receipts').select('tripId').execute()).toHaveLength(1);
});

test('Arrived, Start and End count from their taps, across a restart mid-trip', async ({
  world,
}) => {
  const ride = await acceptBaseTrip(world);
  const { cab, rider, trip } = ride;
  cab.cutSignal();
  await cab.advanceTime(60);
  const arrivedAt = world.clock.now().toISOString();
  await cab.shift.steps.arrive();
  await cab.advanceTime(60);
  const startedAt = world.clock.now().toISOString();
  await cab.shift.steps.start();
  await cab.driveBaseTrip(1, 60);
  await cab.restartApp();
  await cab.driveBaseTrip(61, 120);
  await cab.shift.steps.end();
  await cab.advanceTime(300);

  await cab.restoreSignal();

  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({ arrivedAt, startedAt });
  expect(await readReceipt(ride)).toMatchObject(BASE_RECEIPT);
});

test('a street hail in a dead zone bills ten minutes though the clock jumps in the background', async ({
  world,
}) => {
  const driver = await world.driver();
  const cab = await startPhone(world, driver);
  await cab.sync.reads.fetch(configRoute, {});
  await cab.shift.duty.goOnline();
  await cab.location.reportPosition(pickup);
  cab.cutSignal();
  const hail = { id: randomUUID(), pickup, dropoff: null, quote: null };
  await startHail(cab.sync, cab.shift, hail);
  cab.foreground.setState(false);
  await cab.driveBaseTrip(1, 60);
  cab.timers.setClockBy(3_600_000);
  await cab.driveBaseTrip(61, 120);
  await cab.shift.steps.end();
  expect(cab.getMeterTotalCents()).toBe(2048);

  await cab.restoreSignal();

  expect(await driver.call(tripRoutes.receipt, about(hail))).toMatchObject(BASE_RECEIPT);
});

test('the phone refuses to queue Arrived more than 150 m from the pick-up', async ({ world }) => {
  const { cab } = await acceptBaseTrip(world);
  cab.cutSignal();
  await cab.driveBaseTrip(1, 4);

  expect(await cab.shift.steps.arrive()).toBe('too_far');
  expect(cab.getOutbox().pending.map(({ path }) => path)).not.toContain(tripRoutes.arrive.path);
});

/** The rider moves the pick-up while the cab is offline, so the server will refuse every step. */
async function driveRefusedRide(world) {
  const ride = await acceptBaseTrip(world);
  ride.cab.cutSignal();
  const place = { label: 'Side door', ...north(pickup, 200) };
  await ride.rider.call(stopRoutes.change, about(ride.trip, { stop: 'pickup', place }));
  await driveWholeRide(ride.cab);
  return ride;
}

test('a hail queued behind a refused ride keeps its meter and gets its receipt', async ({
  world,
}) => {
  const { cab, driver } = await driveRefusedRide(world);
  const hail = { id: randomUUID(), pickup: dropoff, dropoff: null, quote: null };
  await startHail(cab.sync, cab.shift, hail);
  await cab.driveBaseTrip(121, 240);

  await cab.restoreSignal();
  await cab.shift.steps.end();
  await cab.sync.outbox.flush();

  expect(await driver.call(tripRoutes.receipt, about(hail))).toMatchObject({
    distanceKm: 5,
    totalCents: cab.getMeterTotalCents(),
  });
});

test('agents are alerted to a ride whose queued Arrived the server refuses', async ({ world }) => {
  const { cab } = await driveRefusedRide(world);

  await cab.restoreSignal();

  expect(cab.getOutbox().refused[0].refusal.code).toBe('too_far_from_pickup');
  expect(await world.listAttentionKinds()).toContain('unbilled_ride');
});

test('a cancel that beats an offline Start reaches the driver, and agents are alerted', async ({
  world,
}) => {
  const { cab, rider, trip } = await acceptBaseTrip(world);
  cab.cutSignal();
  await rider.call(tripRoutes.cancel, about(trip));
  await driveWholeRide(cab);

  await cab.restoreSignal();

  await expect.poll(cab.getJobTrip).toMatchObject({ status: 'cancelled', cancelledBy: 'rider' });
  expect(await world.listAttentionKinds()).toContain('unbilled_ride');
});

test('a rider’s queued cancel counts when it arrives, and charges no fee unasked', async ({
  world,
}) => {
  const { rider, trip } = await rideUntil(world, 'arrived');
  const phone = await startPhone(world, rider);
  phone.cutSignal();
  await phone.sync.outbox.add(tripRoutes.cancel, about(trip, { agreedFeeCents: 0 }));
  await phone.advanceTime(180);

  await phone.restoreSignal();

  expect(phone.getOutbox().refused).toMatchObject([{ refusal: { code: 'cancel_fee_due' } }]);
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({ status: 'arrived' });
});

test('a rating and a name edit survive a restart and reach the server', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  const phone = await startPhone(world, rider);
  phone.cutSignal();
  await phone.sync.outbox.add(tripRoutes.rate, about(trip, { rating: 4 }));
  await phone.sync.outbox.add(accountRoutes.updateMe, { body: { name: 'Alex Tremblay' } });
  await phone.restartApp();

  await phone.restoreSignal();

  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({
    rating: 4,
    rider: { name: 'Alex Tremblay' },
  });
});

test('a Request fails after 10 s without signal and is never sent', async ({ world }) => {
  const rider = await world.rider();
  const phone = await startPhone(world, rider);
  phone.cutSignal();
  const body = { id: randomUUID(), pickup, dropoff, paymentMethod: 'driver' };
  const failure = phone.sync.outbox.attempt(tripRoutes.request, { body }).catch((error) => error);

  await phone.advanceTime(10);
  expect(await failure).toBeInstanceOf(Unreachable);

  await phone.restoreSignal();
  expect(await rider.call(tripRoutes.current)).toEqual({ trip: null });
});

test('an Accept fails after 10 s without signal and is never sent', async ({ world }) => {
  const { cab, driver, acceptOffer } = await offerBaseTrip(world);
  cab.cutSignal();
  const failure = acceptOffer().catch((error) => error);

  await cab.advanceTime(10);
  expect(await failure).toBeInstanceOf(Unreachable);

  await cab.restoreSignal();
  expect(await driver.call(tripRoutes.current)).toEqual({ trip: null });
});
