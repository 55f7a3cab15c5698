import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { quoteRoute } from '@resort-taxi/domain/contract/quotes.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import {
  about,
  baseTrack,
  cards,
  dropoff,
  north,
  pickup,
  requestRide,
  routerOf,
} from '../support/rides.ts';

test('a newcomer signs in, books by card, watches the cab come, rides and gets a receipt', async ({
  world,
}) => {
  world.providers.routing = routerOf(5, 10);
  const driver = await world.driver({ at: north(pickup, -2000) });
  const driverLive = await driver.connect();

  const contact = 'new@example.com';
  await world.client().call(accountRoutes.sendCode, { body: { contact } });
  const [code] = world.providers.mailbox.to(contact)[0].text.match(/\d{6}/);
  const { token, user } = await world
    .client()
    .call(accountRoutes.signIn, { body: { contact, code } });
  expect(user).toMatchObject({ role: 'rider', name: '' });
  const rider = world.client(token);
  await rider.call(accountRoutes.updateMe, { body: { name: ' Jo Vega ' } });
  await rider.call(cardRoutes.save, { body: { token: cards.good } });
  expect(await rider.call(tripRoutes.list)).toEqual({ items: [], next: null });

  const quote = await rider.call(quoteRoute, { body: { pickup, dropoff } });
  expect(quote).toMatchObject({
    distanceKm: 5,
    minutes: 10,
    fareCents: 1950,
    taxCents: 98,
    totalCents: 2048,
    holdCents: 2560,
  });

  const live = await rider.connect();
  const trip = await requestRide(rider, { paymentMethod: 'card' });
  expect(trip).toMatchObject({ status: 'requested', paymentStatus: 'authorized', driver: null });
  live.send({ type: 'watch', tripId: trip.id });
  expect((await driverLive.next({ type: 'offer' })).offer).toMatchObject({
    tripId: trip.id,
    pickupDistanceKm: 2,
  });

  expect((await driver.call(dispatchRoutes.accept, about(trip))).rider).toEqual({
    name: 'Jo Vega',
  });
  const accepted = await live.next({ status: 'accepted' });
  expect(accepted.trip.driver).toMatchObject({
    name: 'Sam Kaur',
    plate: driver.plate,
    verified: true,
  });

  await world.advance(200);
  await driver.moveTo(north(pickup, -100));
  await live.next({ type: 'position', lat: north(pickup, -100).lat });
  await world.advance();
  await live.next({ type: 'driver_near' });
  await driver.call(tripRoutes.arrive, about(trip));
  await live.next({ status: 'arrived' });

  await world.advance(30);
  const { startedAt } = await driver.call(tripRoutes.start, about(trip));
  await world.advance(600);
  expect(await driver.upload(baseTrack(startedAt))).toMatchObject({ stored: 121, rejected: 0 });
  await driver.call(tripRoutes.end, about(trip));
  expect((await live.next({ type: 'trip_changed' })).trip).toMatchObject({
    paymentStatus: 'captured',
    driver: { position: null },
  });

  expect(live.messages.filter(({ status }) => status).map(({ status }) => status)).toEqual([
    'requested',
    'accepted',
    'arriving',
    'arrived',
    'in_progress',
    'completed',
  ]);
  expect(live.messages.filter(({ alert }) => alert).map(({ alert }) => alert.title)).toEqual([
    'Your driver is on the way',
    'Your cab is 2 min away',
    'Your driver has arrived',
  ]);
  expect(await rider.call(tripRoutes.receipt, about(trip))).toMatchObject({
    number: 1,
    distanceKm: 5,
    baseFareCents: 400,
    distanceFareCents: 1100,
    timeFareCents: 450,
    adjustmentCents: 0,
    taxCents: 98,
    totalCents: 2048,
  });
  expect(world.providers.payments.holds()).toMatchObject([
    { state: 'captured', amountCents: 2560, capturedCents: 2048 },
  ]);

  await rider.call(tripRoutes.rate, about(trip, { rating: 4, comment: 'Smooth' }));
  expect((await rider.call(tripRoutes.list)).items).toMatchObject([
    { id: trip.id, totalCents: 2048, rating: 4 },
  ]);
  expect(await driver.call(driverRoutes.today)).toEqual({
    trips: 1,
    faresCents: 2048,
    distanceKm: 5,
    onlineSeconds: 830,
  });

  const openApi = await (await fetch(`${world.url}/v1/openapi.json`)).json();
  expect(openApi.paths['/v1/trips/{id}/receipt'].get.summary).toBe(tripRoutes.receipt.summary);
});
