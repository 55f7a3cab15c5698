import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, pickup, requestRide, rideUntil } from '../support/rides.ts';
import { startPhone } from './connected-phone.ts';

/** Cuts a rider's signal without closing the socket, then takes their trip as far as `status`. */
async function missRideUntil(world, status) {
  const rider = await world.rider();
  const phone = await startPhone(world, rider);
  phone.cutSignal();
  return { phone, ...(await rideUntil(world, status, { rider })) };
}

test('messages sent into a dead socket arrive once and in order after reconnecting', async ({
  world,
}) => {
  const { phone, rider, trip } = await missRideUntil(world, 'in_progress');
  const receivedSeqs = [];
  phone.sync.live.onMessage(({ type, seq }) => {
    if (type !== 'ready' && seq !== undefined) receivedSeqs.push(seq);
  });
  const queued = await world.db
    .selectFrom('messages')
    .select('seq')
    .where('userId', '=', rider.id)
    .orderBy('seq')
    .execute();

  await phone.restoreSignal();
  await expect.poll(() => phone.getCachedTrip(trip)?.status).toBe('in_progress');
  phone.cutSignal();
  await phone.restoreSignal();

  expect(queued.length).toBeGreaterThan(2);
  await expect.poll(() => receivedSeqs).toEqual(queued.map(({ seq }) => seq));
});

test('only the alert that is still true sounds after reconnecting', async ({ world }) => {
  const { phone } = await missRideUntil(world, 'arrived');

  await phone.restoreSignal();

  await expect.poll(() => phone.alerts).toMatchObject([{ title: 'Your driver has arrived' }]);
});

test('an offer that was withdrawn in a dead zone neither sounds nor shows', async ({ world }) => {
  const rider = await world.rider();
  const cab = await startPhone(world, await world.driver({ at: pickup }));
  const receivedTypes = [];
  cab.sync.live.onMessage(({ type }) => receivedTypes.push(type));
  cab.cutSignal();
  const trip = await requestRide(rider);
  await world.advance();
  await rider.call(tripRoutes.cancel, about(trip));
  await world.advance();

  await cab.restoreSignal();

  await expect.poll(() => receivedTypes).toContain('offer_ended');
  expect(cab.alerts).toEqual([]);
  expect(cab.sync.reads.peek(dispatchRoutes.offer, {})).toEqual({ offer: null });
});
