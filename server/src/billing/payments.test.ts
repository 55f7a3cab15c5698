import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { dropNextResponse, listHoldStates } from '@resort-taxi/test/support/billing.ts';
import { about, cards, requestRide, rideUntil, routerOf } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const createCardRequest = () => ({ id: randomUUID(), paymentMethod: 'card' });
const saveCard = (rider, token) => rider.call(cardRoutes.save, { body: { token } });
const listTrips = async (rider) => (await rider.call(tripRoutes.list)).items;

test('a declined card blocks the request and leaves no trip', async ({ world }) => {
  const rider = await world.rider({ card: cards.declined });
  const request = createCardRequest();
  await expect(requestRide(rider, request)).rejects.toMatchObject({
    status: 402,
    message: 'Card declined',
  });
  expect(await listTrips(rider)).toEqual([]);

  await rider.call(cardRoutes.save, { body: { token: cards.good } });
  expect(await requestRide(rider, request)).toMatchObject({
    status: 'requested',
    card: { last4: '4242' },
  });
});

test('four taps while authorising takes 8 s make one trip and one hold', async ({ world }) => {
  const rider = await world.rider({ card: cards.good });
  const { payments } = world.providers;
  const { authorize } = payments;
  const pendingCalls = [];
  payments.authorize = (request) =>
    new Promise((resolve) => pendingCalls.push(() => resolve(authorize(request))));

  const request = createCardRequest();
  const taps = [1, 2, 3, 4].map(() => requestRide(rider, request));
  await expect.poll(() => pendingCalls.length).toBe(4);
  await world.advance(8);
  await expect(requestRide(rider, createCardRequest())).rejects.toMatchObject({
    code: 'trip_already_open',
  });
  pendingCalls.forEach((respond) => respond());

  expect((await Promise.all(taps)).map(({ status }) => status)).toEqual(Array(4).fill('requested'));
  expect(await listTrips(rider)).toHaveLength(1);
  expect(listHoldStates(world)).toEqual(['authorized']);
});

test('a repeat finishes a request whose authorisation lost its response', async ({ world }) => {
  const rider = await world.rider({ card: cards.good });
  const request = createCardRequest();
  dropNextResponse(world, 'authorize');
  await expect(requestRide(rider, request)).rejects.toMatchObject({ code: 'payments_unavailable' });
  expect(await requestRide(rider, request)).toMatchObject({ status: 'requested' });
  expect(listHoldStates(world)).toEqual(['authorized']);
});

test('a hold that lost its response is found and released when nobody repeats', async ({
  world,
}) => {
  const rider = await world.rider({ card: cards.good });
  dropNextResponse(world, 'authorize');
  await expect(requestRide(rider, createCardRequest())).rejects.toMatchObject({ status: 503 });
  await world.restart({ downSeconds: 120 });
  await world.advance();
  expect(listHoldStates(world)).toEqual(['released']);
  expect(await listTrips(rider)).toEqual([]);
});

test('a repeat after 3-D Secure starts the search', async ({ world }) => {
  const rider = await world.rider({ card: cards.challenged });
  const request = createCardRequest();
  const { code, clientSecret } = await requestRide(rider, request).catch((refusal) => refusal);
  expect(code).toBe('authentication_required');
  await world.advance(200);
  world.providers.payments.authenticate(clientSecret);
  expect(await requestRide(rider, request)).toMatchObject({
    status: 'requested',
    requestedAt: world.clock.now().toISOString(),
  });
  expect(listHoldStates(world)).toEqual(['authorized']);
});

test('a rider who abandons 3-D Secure can pay the driver at once', async ({ world }) => {
  const rider = await world.rider({ card: cards.challenged });
  await expect(requestRide(rider, createCardRequest())).rejects.toMatchObject({ status: 402 });
  await requestRide(rider);
  await world.advance();
  expect(await listTrips(rider)).toMatchObject([{ paymentMethod: 'driver' }]);
  expect(listHoldStates(world)).toEqual(['released']);
});

test('a free cancel releases the hold and issues no receipt', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted', { card: cards.good });
  await world.advance(180);
  expect(await rider.call(tripRoutes.cancel, about(trip))).toMatchObject({
    paymentStatus: 'none',
    totalCents: null,
  });
  await world.advance();
  expect(listHoldStates(world)).toEqual(['released']);
  expect((await rider.send(tripRoutes.receipt, about(trip))).status).toBe(404);
});

test('a late cancel is confirmed with its fee, which comes from the hold', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted', { card: cards.good });
  await world.advance(181);
  await expect(
    rider.call(tripRoutes.cancel, about(trip, { agreedFeeCents: 0 })),
  ).rejects.toMatchObject({ code: 'cancel_fee_due', feeCents: 525 });
  expect((await listTrips(rider))[0].status).toBe('arriving');

  await Promise.all(
    [1, 2].map(() => rider.call(tripRoutes.cancel, about(trip, { agreedFeeCents: 525 }))),
  );
  await world.advance();
  expect(await rider.call(tripRoutes.receipt, about(trip))).toMatchObject({
    baseFareCents: 0,
    cancelFeeCents: 500,
    totalCents: 525,
  });
  expect(world.providers.payments.holds()).toMatchObject([
    { state: 'captured', capturedCents: 525 },
  ]);
});

test('End records a pay-driver fare as paid to the driver', async ({ world }) => {
  expect((await rideUntil(world, 'completed')).trip.paymentStatus).toBe('paid_to_driver');
});

test('a cancel fee on a pay-driver trip stays owing', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted');
  await world.advance(240);
  expect(await rider.call(tripRoutes.cancel, about(trip))).toMatchObject({
    paymentStatus: 'none',
    totalCents: 525,
  });
});

test('a driver’s late cancel is free', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'arrived', { card: cards.good });
  await world.advance(400);
  const cancelledTrip = await driver.call(tripRoutes.cancel, about(trip, { reason: 'No show' }));
  expect(cancelledTrip.totalCents).toBeNull();
});

test('a search after a driver’s cancel continues on the same booking and hold', async ({
  world,
}) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted', { card: cards.good });
  await driver.call(tripRoutes.cancel, about(trip));
  await world.advance(60);

  const nextTrip = await rider.call(tripRoutes.searchAgain, about(trip, { id: randomUUID() }));
  await world.advance(119);

  expect(await listTrips(rider)).toMatchObject([
    { id: nextTrip.id, bookingId: trip.bookingId, status: 'requested' },
  ]);
  expect(listHoldStates(world)).toEqual(['authorized']);
});

test('a failed search releases its hold after two minutes, so a later search holds again', async ({
  world,
}) => {
  const rider = await world.rider({ card: cards.good });
  const trip = await requestRide(rider, createCardRequest());
  await world.advance(120);
  expect(await listTrips(rider)).toMatchObject([{ status: 'no_driver', paymentStatus: 'none' }]);
  await world.advance(120);

  await rider.call(tripRoutes.searchAgain, about(trip, { id: randomUUID() }));

  expect(listHoldStates(world)).toEqual(['released', 'authorized']);
});

test('a fare above the cap takes exactly the hold', async ({ world }) => {
  world.providers.routing = routerOf(0.8, 3);
  const { trip } = await rideUntil(world, 'completed', { card: cards.good });
  expect(trip).toMatchObject({ totalCents: 1050, paymentStatus: 'captured' });
  expect(world.providers.payments.holds()).toMatchObject([
    { amountCents: 1050, capturedCents: 1050 },
  ]);
});

test('a failed capture shows as failed, frees the hold and reaches the agents', async ({
  world,
}) => {
  const { trip } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
  expect(trip).toMatchObject({ status: 'completed', paymentStatus: 'failed', totalCents: 2048 });
  expect(listHoldStates(world)).toEqual(['released']);
  expect(await world.listAttentionKinds()).toEqual(['payment_failed']);
});

test('a capture that lost its response is entered once', async ({ world }) => {
  dropNextResponse(world, 'capture');
  const { rider, trip } = await rideUntil(world, 'completed', { card: cards.good });
  expect(trip.paymentStatus).toBe('authorized');
  await world.advance(5);
  expect((await listTrips(rider))[0].paymentStatus).toBe('captured');
  expect(
    await world.db.selectFrom('ledger').select(['kind', 'amountCents']).orderBy('id').execute(),
  ).toEqual([
    { kind: 'fare', amountCents: 1950 },
    { kind: 'tax', amountCents: 98 },
    { kind: 'card_payment', amountCents: -2048 },
  ]);
});

test('a request uses the card that the rider made the default', async ({ world }) => {
  const rider = await world.rider();
  const firstCard = await saveCard(rider, cards.good);
  await saveCard(rider, '5555 5555 5555 4444');
  await rider.call(cardRoutes.makeDefault, about(firstCard));
  expect((await requestRide(rider, createCardRequest())).card.last4).toBe('4242');
});

test('removing the default card makes the previous one the default', async ({ world }) => {
  const rider = await world.rider();
  const firstCard = await saveCard(rider, cards.good);
  await rider.call(cardRoutes.remove, about(await saveCard(rider, '5555 5555 5555 4444')));
  expect((await rider.call(cardRoutes.list)).items).toEqual([firstCard]);
});

test('a card with an open hold cannot be removed', async ({ world }) => {
  const rider = await world.rider();
  const card = await saveCard(rider, cards.good);
  await requestRide(rider, createCardRequest());
  await expect(rider.call(cardRoutes.remove, about(card))).rejects.toMatchObject({
    code: 'card_in_use',
  });
});
