import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  about,
  baseTrack,
  cards,
  dropoff,
  north,
  pickup,
  rideUntil,
  routerOf,
} from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const pemberton = { label: 'Pemberton', ...north(pickup, 32_000) };
const toPemberton = { stop: 'dropoff', place: pemberton };

/** Starts a trip estimated at 19.50, after which every route is 32 km and 30 min long. */
async function startRide(world, options = { card: cards.good }) {
  world.providers.routing = routerOf(5, 10);
  const ride = await rideUntil(world, 'in_progress', options);
  world.providers.routing = routerOf(32, 30);
  const changeDestination = (change = toPemberton) =>
    ride.rider.call(stopRoutes.change, about(ride.trip, change));
  return { ...ride, changeDestination };
}

/** Makes later authorisations behave like those of another test card. */
function replaceCard(world, cardNumber) {
  const { payments } = world.providers;
  const card = `card_${cardNumber.slice(-4)}`;
  world.providers.payments = {
    ...payments,
    authorize: (request) => payments.authorize({ ...request, card }),
  };
}

async function driveToPemberton(world, driver, trip) {
  await world.advance(1800);
  await driver.upload(
    Array.from({ length: 361 }, (_, index) => ({
      ...north(pickup, (32_000 * index) / 360),
      at: new Date(Date.parse(trip.startedAt) + index * 5000).toISOString(),
    })),
  );
}

const listHolds = (world) => world.providers.payments.holds();

test('a 19.50 trip changed to 32 km and 30 min is charged 92.30', async ({ world }) => {
  const { rider, driver, trip, changeDestination } = await startRide(world);
  await changeDestination();
  await driveToPemberton(world, driver, trip);
  await driver.call(tripRoutes.end, about(trip));
  await world.advance();

  expect(await rider.call(tripRoutes.receipt, about(trip))).toMatchObject({
    distanceFareCents: 7040,
    timeFareCents: 1350,
    adjustmentCents: 0,
    taxCents: 440,
    totalCents: 9230,
  });
  expect(listHolds(world).map(({ capturedCents }) => capturedCents)).toEqual([2560, 6670]);
});

test.for([
  ['cash collected offline under the old cap is billed as collected', {}, true, 2560],
  ['a cash fare ended online ignores the phone’s stale cap', {}, false, 9230],
  ['a card fare ignores the phone’s stale cap', { card: cards.good }, true, 9230],
])('%s', async ([, payment, offline, totalCents], { world }) => {
  const { driver, trip, changeDestination } = await startRide(world, payment);
  await changeDestination();
  await driveToPemberton(world, driver, trip);
  const ended = await driver.call(tripRoutes.end, about(trip, { offline, capCents: 2438 }));
  expect(ended.totalCents).toBe(totalCents);
});

test('a cap that the trip never had is ignored', async ({ world }) => {
  const { driver, trip, changeDestination } = await startRide(world, {});
  await changeDestination();
  await driveToPemberton(world, driver, trip);
  const ended = await driver.call(tripRoutes.end, about(trip, { offline: true, capCents: 1000 }));
  expect(ended.totalCents).toBe(9230);
});

test('the quote adds the remaining route to the metered distance and time', async ({ world }) => {
  const { rider, driver, trip } = await startRide(world);
  await world.advance(600);
  await driver.upload(baseTrack(trip.startedAt));
  world.providers.routing = routerOf(27, 20);
  expect(await rider.call(stopRoutes.quote, about(trip, toPemberton))).toMatchObject({
    distanceKm: 32,
    minutes: 30,
    totalCents: 9230,
    extraHoldCents: 11_537 - 2560,
  });
});

test('a declined card refuses the change and keeps the cap', async ({ world }) => {
  const { rider, trip, changeDestination } = await startRide(world);
  replaceCard(world, cards.declined);
  await expect(changeDestination()).rejects.toThrow('Card declined');
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({ dropoff, capCents: 2438 });
});

test('a change that the hold covers authorises nothing', async ({ world }) => {
  const { changeDestination } = await startRide(world);
  world.providers.routing = routerOf(6, 12);
  await changeDestination();
  expect(listHolds(world)).toHaveLength(1);
});

test('concurrent repeats of a change authorise once', async ({ world }) => {
  const { changeDestination } = await startRide(world);
  await Promise.all([changeDestination(), changeDestination(), changeDestination()]);
  expect(listHolds(world).map(({ amountCents }) => amountCents)).toEqual([2560, 8977]);
});

test('a retry after 3-D Secure reuses the challenged hold', async ({ world }) => {
  const { changeDestination } = await startRide(world);
  replaceCard(world, cards.challenged);
  const { clientSecret } = await changeDestination().catch((refusal) => refusal);
  world.providers.payments.authenticate(clientSecret);
  await world.advance(60);
  await changeDestination();
  expect(listHolds(world).map(({ state }) => state)).toEqual(['authorized', 'authorized']);
});

test('the hold of an abandoned 3-D Secure challenge is released at End', async ({ world }) => {
  const { driver, trip, changeDestination } = await startRide(world);
  replaceCard(world, cards.challenged);
  await expect(changeDestination()).rejects.toMatchObject({ code: 'authentication_required' });
  await driver.call(tripRoutes.end, about(trip));
  await world.advance();
  expect(listHolds(world).map(({ state }) => state)).toEqual(['captured', 'released']);
});

test('the driver is alerted with the new destination', async ({ world }) => {
  const { driver, changeDestination } = await startRide(world, {});
  const socket = await driver.connect();
  await changeDestination();
  expect((await socket.next({ type: 'news' })).alert).toMatchObject({
    title: 'Destination changed',
    body: 'Pemberton',
  });
});

test('an agent’s change is audited', async ({ world }) => {
  const { trip } = await startRide(world);
  const agent = await world.agent();
  await agent.call(stopRoutes.change, about(trip, { ...toPemberton, reason: 'Rider phoned' }));
  expect(await world.db.selectFrom('agentActions').selectAll().execute()).toMatchObject([
    { agentId: agent.id, action: 'change_destination', subjectId: trip.id, reason: 'Rider phoned' },
  ]);
});

test('the driver cannot change the destination', async ({ world }) => {
  const { driver, trip } = await startRide(world);
  expect((await driver.send(stopRoutes.change, about(trip, toPemberton))).status).toBe(404);
});

test('a started trip can return to its pick-up', async ({ world }) => {
  const { changeDestination } = await startRide(world);
  expect((await changeDestination({ stop: 'dropoff', place: pickup })).dropoff).toEqual(pickup);
});

test('a destination outside the service area is refused', async ({ world }) => {
  const { changeDestination } = await startRide(world);
  const place = { label: 'Williams Lake', ...north(pickup, 220_000) };
  await expect(changeDestination({ stop: 'dropoff', place })).rejects.toThrow(
    'Outside our service area',
  );
});

test('a completed trip cannot be changed', async ({ world }) => {
  const { driver, trip, changeDestination } = await startRide(world);
  await driver.call(tripRoutes.end, about(trip));
  await expect(changeDestination()).rejects.toMatchObject({ code: 'step_not_allowed' });
});
