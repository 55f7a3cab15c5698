import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, baseTrack, cards, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

/** Drives the base trip offline, then uploads the track with a Start and an End that are refused. */
async function uploadOfflineRide(world, { driver, trip }) {
  world.clock.advance(5);
  const track = baseTrack(world.clock.now());
  world.clock.advance(600);
  await driver.send(tripRoutes.start, about(trip, { at: track[0].at }));
  await driver.upload(track);
  await driver.send(tripRoutes.end, about(trip, { at: track.at(-1).at }));
}

async function billRide(world, trip) {
  const input = about(trip, { reason: 'Driver confirmed the ride' });
  const { tripId } = await (await world.agent()).call(agentTripRoutes.bill, input);
  await world.advance();
  return tripId;
}

const listHistory = async (rider) => (await rider.call(tripRoutes.list)).items;

test('a ride whose Arrived was refused is completed and captured', async ({ world }) => {
  const ride = await rideUntil(world, 'accepted', { card: cards.good });
  await uploadOfflineRide(world, ride);
  await billRide(world, ride.trip);
  expect(await listHistory(ride.rider)).toMatchObject([
    { id: ride.trip.id, status: 'completed', totalCents: 2048, paymentStatus: 'captured' },
  ]);
  expect(await world.listAttentionKinds()).toEqual([]);
});

test('a ride after a free cancel replaces the cancelled trip in the history', async ({ world }) => {
  const ride = await rideUntil(world, 'arrived', { card: cards.good });
  await ride.rider.call(tripRoutes.cancel, about(ride.trip));
  await uploadOfflineRide(world, ride);
  const id = await billRide(world, ride.trip);
  expect(await listHistory(ride.rider)).toMatchObject([
    { id, status: 'completed', totalCents: 2048, paymentStatus: 'captured' },
  ]);
});

test('a cancel fee receipt stays in the history beside the billed ride', async ({ world }) => {
  const ride = await rideUntil(world, 'arrived', { card: cards.good });
  await world.advance(200);
  await ride.rider.call(tripRoutes.cancel, about(ride.trip));
  await uploadOfflineRide(world, ride);
  await billRide(world, ride.trip);
  expect(await listHistory(ride.rider)).toMatchObject([{ totalCents: 2048 }, { totalCents: 525 }]);
});

test('two agents billing concurrently issue one receipt', async ({ world }) => {
  const ride = await rideUntil(world, 'arrived');
  await ride.rider.call(tripRoutes.cancel, about(ride.trip));
  await uploadOfflineRide(world, ride);
  await Promise.all([billRide(world, ride.trip), billRide(world, ride.trip)]);
  expect(await world.db.selectFrom('receipts').select('totalCents').execute()).toEqual([
    { totalCents: 2048 },
  ]);
});

test('a trip with no reported ride cannot be billed', async ({ world }) => {
  const { trip } = await rideUntil(world, 'arrived');
  await expect(billRide(world, trip)).rejects.toMatchObject({ code: 'no_unbilled_ride' });
});
