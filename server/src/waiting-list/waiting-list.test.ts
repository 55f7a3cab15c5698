import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { WAITLIST_SECONDS } from '@resort-taxi/domain/dispatch/waitlist.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { listHoldStates } from '@resort-taxi/test/support/billing.ts';
import {
  acceptCurrentOffer,
  createBooking,
  getTimeAfter,
  guest,
} from '@resort-taxi/test/support/bookings.ts';
import { about, cards, pickup, requestRide } from '@resort-taxi/test/support/rides.ts';
import { describe, expect } from 'vitest';

const PUSH_DELAY_SECONDS = 3;

const listPushTitles = (world) => world.providers.push.sent.map(({ alert }) => alert.title);
const listTrips = async (rider) => (await rider.call(tripRoutes.list)).items;

async function failSearches(world, count) {
  for (let index = 0; index < count; index++) await world.advance(SEARCH_SECONDS);
  await world.advance(PUSH_DELAY_SECONDS);
}

async function joinWaitlist(world) {
  const rider = await world.rider({ card: cards.good });
  await rider.call(accountRoutes.setPushToken, { body: { token: 'ExponentPushToken[rider]' } });
  const failedTrip = await requestRide(rider, { paymentMethod: 'card' });
  await world.advance(SEARCH_SECONDS);
  const body = { id: randomUUID(), joinWaitlist: true };
  return { rider, trip: await rider.call(tripRoutes.searchAgain, about(failedTrip, body)) };
}

async function acceptWithNewDriver(world) {
  const driver = await world.driver({ at: pickup });
  await world.advance();
  return acceptCurrentOffer(driver);
}

describe('after several renewed searches', () => {
  test('history shows one ride', async ({ world }) => {
    const { rider, trip } = await joinWaitlist(world);
    await failSearches(world, 3);
    expect(await listTrips(rider)).toMatchObject([
      { status: 'requested', number: trip.number + 3, waitlistEndsAt: trip.waitlistEndsAt },
    ]);
  });

  test('the card has one hold', async ({ world }) => {
    await joinWaitlist(world);
    await failSearches(world, 3);
    expect(listHoldStates(world)).toEqual(['authorized']);
  });

  test('the board has no attention item', async ({ world }) => {
    await joinWaitlist(world);
    await failSearches(world, 3);
    expect(await world.listAttentionKinds()).toEqual([]);
  });

  test('the first alert is for the cab that was found', async ({ world }) => {
    await joinWaitlist(world);
    await failSearches(world, 3);
    await acceptWithNewDriver(world);
    await world.advance(PUSH_DELAY_SECONDS);
    expect(listPushTitles(world)[0]).toBe('Your driver is on the way');
  });

  test('the next cab goes to the waiting rider before a new request', async ({ world }) => {
    const { trip } = await joinWaitlist(world);
    await failSearches(world, 2);
    await world.advance(SEARCH_SECONDS - 10);
    await requestRide(await world.rider());
    await world.advance(10);
    expect(await acceptWithNewDriver(world)).toMatchObject({ bookingId: trip.bookingId });
  });

  test('a cancel that names an earlier search leaves the list', async ({ world }) => {
    const { rider, trip } = await joinWaitlist(world);
    await failSearches(world, 2);
    await rider.call(tripRoutes.cancel, about(trip, {}));
    await failSearches(world, 1);
    expect(await listTrips(rider)).toMatchObject([{ status: 'cancelled', totalCents: null }]);
    expect(listHoldStates(world)).toEqual(['released']);
  });
});

describe('at the time limit', () => {
  test('the search ends with one alert', async ({ world }) => {
    const { rider } = await joinWaitlist(world);
    await failSearches(world, WAITLIST_SECONDS / SEARCH_SECONDS);
    expect(await listTrips(rider)).toMatchObject([{ status: 'no_driver' }]);
    expect(listPushTitles(world)).toEqual(['We couldn’t find you a cab']);
  });

  test('the hold is released', async ({ world }) => {
    await joinWaitlist(world);
    await world.advance(WAITLIST_SECONDS);
    await world.advance(SEARCH_SECONDS);
    expect(listHoldStates(world)).toEqual(['released']);
  });

  test('the board gets one attention item', async ({ world }) => {
    await joinWaitlist(world);
    await world.advance(WAITLIST_SECONDS);
    expect(await world.listAttentionKinds()).toEqual(['no_driver']);
  });
});

test('a phone-booked guest keeps their queue position without asking', async ({ world }) => {
  const details = { guest, pickupAt: getTimeAfter(world, 0) };
  const booking = await createBooking(world, await world.agent(), details);
  await world.advance(SEARCH_SECONDS - 10);
  await requestRide(await world.rider());
  await world.advance(10);
  expect(await acceptWithNewDriver(world)).toMatchObject({ bookingId: booking.id });
});

test('a plain retry is not renewed', async ({ world }) => {
  const rider = await world.rider();
  const trip = await requestRide(rider);
  await failSearches(world, 1);
  await rider.call(tripRoutes.searchAgain, about(trip, { id: randomUUID() }));
  await failSearches(world, 1);
  expect(await listTrips(rider)).toMatchObject([{ status: 'no_driver', waitlistEndsAt: null }]);
});

test('the list survives a server restart', async ({ world }) => {
  const { rider } = await joinWaitlist(world);
  await world.restart({ downSeconds: 5 * SEARCH_SECONDS });
  await world.advance();
  expect(await listTrips(rider)).toMatchObject([
    { status: 'requested', paymentStatus: 'authorized' },
  ]);
});

test('two server processes renew a search once', async ({ world }) => {
  const { rider, trip } = await joinWaitlist(world);
  const secondServer = await world.addServer();
  await Promise.all([world.advance(SEARCH_SECONDS), secondServer.catchUp()]);
  expect(await listTrips(rider)).toMatchObject([{ status: 'requested', number: trip.number + 1 }]);
});
