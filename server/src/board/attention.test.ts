import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  about,
  cards,
  north,
  pickup,
  raiseEmergency,
  requestRide,
  rideUntil,
} from '@resort-taxi/test/support/rides.ts';
import {
  acceptCurrentOffer,
  advanceToMinutesBefore,
  createBooking,
  guest,
} from '@resort-taxi/test/support/bookings.ts';
import { expect } from 'vitest';

const listItems = async (agent) => (await agent.call(boardRoutes.listAttention)).items;

/** Accepts a trip 2 km from the pick-up, then reports a fix every 30 s for 210 s. */
async function approachPickup(world, metresPerFix) {
  const driver = await world.driver({ at: north(pickup, 2000) });
  const ride = await rideUntil(world, 'accepted', { driver });
  for (let fixIndex = 1; fixIndex <= 7; fixIndex++) {
    await world.advance(30);
    await driver.moveTo(north(pickup, 2000 - fixIndex * metresPerFix));
  }
  return ride;
}

test('a failed capture is listed with its trip, rider and amount', async ({ world }) => {
  const { trip, rider } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
  expect(await listItems(await world.agent())).toMatchObject([
    {
      kind: 'payment_failed',
      owingCents: trip.totalCents,
      trip: { id: trip.id },
      person: { name: rider.name },
    },
  ]);
});

test('an emergency is listed before newer items', async ({ world }) => {
  await raiseEmergency(await world.rider());
  await requestRide(await world.rider());
  await world.advance(120);
  const items = await listItems(await world.agent());
  expect(items.map(({ kind }) => kind)).toEqual(['emergency', 'no_driver']);
});

test('only the first agent takes an emergency', async ({ world }) => {
  const [first, second] = [await world.agent(), await world.agent({ name: 'Lee Wong' })];
  await raiseEmergency(await world.rider());
  const [item] = await listItems(first);
  await first.call(boardRoutes.takeAttention, about(item));

  await expect(second.call(boardRoutes.takeAttention, about(item))).rejects.toMatchObject({
    code: 'already_taken',
  });
  expect(await listItems(second)).toMatchObject([{ takenBy: first.name }]);
});

test('a request that found no driver leaves the board after 15 minutes', async ({ world }) => {
  await requestRide(await world.rider());
  await world.advance(120);
  await world.advance(14 * 60);
  expect(await world.listAttentionKinds()).toEqual(['no_driver']);
  await world.advance(60);
  expect(await world.listAttentionKinds()).toEqual([]);
});

test('a cab on a trip is silent from 60 s after its last fix until its next', async ({ world }) => {
  const { driver } = await rideUntil(world, 'in_progress');
  await world.advance(55);
  expect(await world.listAttentionKinds()).toEqual([]);
  await world.advance(5);
  expect(await world.listAttentionKinds()).toEqual(['cab_silent']);
  await driver.moveTo(pickup);
  await world.advance(5);
  expect(await world.listAttentionKinds()).toEqual([]);
});

test('a cleared silent cab is raised again only for a new silence', async ({ world }) => {
  const agent = await world.agent();
  const { driver } = await rideUntil(world, 'in_progress');
  await world.advance(60);
  const [item] = await listItems(agent);
  await agent.call(boardRoutes.clearAttention, about(item));
  await world.advance(900);
  expect(await world.listAttentionKinds()).toEqual([]);

  await driver.moveTo(pickup);
  await world.advance(60);
  expect(await world.listAttentionKinds()).toEqual(['cab_silent']);
});

test.for([
  ['stands still', 0, ['cab_stalled']],
  ['drives away', -200, ['cab_stalled']],
  ['approaches slowly', 30, []],
])('stall detection for a cab that %s', async ([, metresPerFix, expected], { world }) => {
  await approachPickup(world, metresPerFix);
  expect(await world.listAttentionKinds()).toEqual(expected);
});

test('a stalled cab leaves the board when its trip ends', async ({ world }) => {
  const { driver, trip } = await approachPickup(world, 0);
  await driver.call(tripRoutes.cancel, about(trip));
  await world.advance(5);
  expect(await world.listAttentionKinds()).toEqual([]);
});

test('a reserved cab that waits until it has to depart is not stalled', async ({ world }) => {
  const position = north(pickup, 1000);
  const driver = await world.driver({ at: position });
  const booking = await createBooking(world, await world.rider());
  await advanceToMinutesBefore(world, booking, 7, [[driver, position]]);
  await acceptCurrentOffer(driver);
  await advanceToMinutesBefore(world, booking, 3, [[driver, position]]);
  expect(await world.listAttentionKinds()).toEqual([]);
});

test('a reservation without a cab is listed with its guest and pick-up time', async ({ world }) => {
  const agent = await world.agent();
  const booking = await createBooking(world, agent, { guest });
  await advanceToMinutesBefore(world, booking, 7);
  await advanceToMinutesBefore(world, booking, 4);
  expect(await listItems(agent)).toMatchObject([
    { kind: 'reservation_no_driver', person: guest, reservation: { pickupAt: booking.pickupAt } },
  ]);
});
