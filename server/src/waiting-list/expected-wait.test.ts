import { expectedWaitRoute } from '@resort-taxi/domain/contract/waiting-list.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  advanceAndSettle,
  createBooking,
  getTimeAfter,
  guest,
  listTexts,
} from '@resort-taxi/test/support/bookings.ts';
import { about, pickup, requestRide, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

/** The busy cab drives the 5 km base trip and back at the typical pace, and takes a payment. */
const ROUND_TRIP_MINUTES = 20;

async function createWaitingRider(world) {
  const rider = await world.rider();
  const trip = await requestRide(rider);
  const getMinutes = async () => (await rider.call(expectedWaitRoute, about(trip))).minutes;
  return { trip, getMinutes };
}

test('a failed search shows the time until the busy cab returns', async ({ world }) => {
  const { driver } = await rideUntil(world, 'in_progress');
  const { getMinutes } = await createWaitingRider(world);
  await world.advance(SEARCH_SECONDS);
  await driver.moveTo(pickup);
  expect(await getMinutes()).toBe(ROUND_TRIP_MINUTES);
});

test('a rider who joins after a cached estimate waits behind the first', async ({ world }) => {
  await rideUntil(world, 'in_progress');
  const firstMinutes = await (await createWaitingRider(world)).getMinutes();
  await world.advance(1);
  const secondMinutes = await (await createWaitingRider(world)).getMinutes();
  expect(secondMinutes).toBeGreaterThanOrEqual(firstMinutes + ROUND_TRIP_MINUTES);
});

test('a phone-booked guest is texted the estimate when the first search fails', async ({
  world,
}) => {
  const { driver } = await rideUntil(world, 'in_progress');
  await createBooking(world, await world.agent(), { guest, pickupAt: getTimeAfter(world, 0) });
  world.clock.advance(SEARCH_SECONDS - 1);
  await driver.moveTo(pickup);
  await advanceAndSettle(world, 1);
  expect(listTexts(world, guest.phone)).toContainEqual(
    expect.stringContaining(`Expected wait: about ${ROUND_TRIP_MINUTES} min`),
  );
});

test('there is no estimate when no cab is working', async ({ world }) => {
  const { getMinutes } = await createWaitingRider(world);
  expect(await getMinutes()).toBeNull();
});

test('another rider cannot read the estimate', async ({ world }) => {
  const { trip } = await createWaitingRider(world);
  const otherRider = await world.rider();
  await expect(otherRider.call(expectedWaitRoute, about(trip))).rejects.toMatchObject({
    code: 'not_found',
  });
});
