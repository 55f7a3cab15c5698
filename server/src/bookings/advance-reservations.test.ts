import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { HOUR, MINUTE } from '@resort-taxi/domain/time.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  acceptCurrentOffer,
  advanceAndSettle,
  advanceToMinutesBefore,
  createBooking,
  listTexts,
  readBooking,
  setUpAcceptedReservation,
  skiVan,
} from '@resort-taxi/test/support/bookings.ts';
import { about, cards, north, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { describe, expect } from 'vitest';

/** A card reservation whose first search has just failed. */
async function setUpFailedSearch(world) {
  const rider = await world.rider({ card: cards.good });
  const booking = await createBooking(world, rider, { paymentMethod: 'card' });
  await advanceToMinutesBefore(world, booking, 25);
  await advanceAndSettle(world, SEARCH_SECONDS);
  return { rider, booking };
}

describe('dispatch', () => {
  test('offers the fitting van the pick-up time, though a sedan is nearer', async ({ world }) => {
    const position = north(pickup, 8000);
    const sedan = await world.driver({ at: pickup });
    const van = await world.driver({ at: position, cab: skiVan });
    const booking = await createBooking(world, await world.rider(), {
      needs: { passengers: 5, skis: true },
    });
    await advanceToMinutesBefore(world, booking, 27, [
      [sedan, pickup],
      [van, position],
    ]);
    expect((await van.call(dispatchRoutes.offer)).offer).toMatchObject({
      pickupAt: booking.pickupAt,
    });
  });

  test('waits while a spare cab is near', async ({ world }) => {
    const cabs = [
      [await world.driver({ at: pickup }), pickup],
      [await world.driver({ at: pickup }), pickup],
    ];
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    const statuses = [];
    for (const minutes of [8, 7]) {
      await advanceToMinutesBefore(world, booking, minutes, cabs);
      statuses.push((await readBooking(rider, booking)).status);
    }
    expect(statuses).toEqual(['scheduled', 'dispatched']);
  });

  test('two servers place one hold', async ({ world }) => {
    const secondServer = await world.addServer();
    await createBooking(world, await world.rider({ card: cards.good }), { paymentMethod: 'card' });
    await Promise.all([world.advance(170 * MINUTE), secondServer.catchUp()]);
    await expect
      .poll(() => world.providers.payments.holds())
      .toMatchObject([{ state: 'authorized' }]);
  });

  test('a completed ride closes its booking', async ({ world }) => {
    const { rider, driver, booking, trip } = await setUpAcceptedReservation(world);
    await advanceToMinutesBefore(world, booking, 0, [[driver, pickup]]);
    for (const step of ['arrive', 'start', 'end']) await driver.call(tripRoutes[step], about(trip));
    await world.advance();
    expect((await rider.call(bookingRoutes.list)).items).toEqual([]);
  });
});

describe('a failed search', () => {
  test('is repeated until a cab accepts, which clears the board', async ({ world }) => {
    const { rider, booking } = await setUpFailedSearch(world);
    const driver = await world.driver({ at: pickup });
    await world.advance();
    await acceptCurrentOffer(driver);
    await world.advance();
    expect(await readBooking(rider, booking)).toMatchObject({
      tripStatus: 'accepted',
      problem: null,
    });
    expect(await world.listAttentionKinds()).toEqual([]);
  });

  test('raises one attention item for all repeats', async ({ world }) => {
    await setUpFailedSearch(world);
    await advanceAndSettle(world, SEARCH_SECONDS);
    expect(await world.db.selectFrom('attentionItems').select('kind').execute()).toEqual([
      { kind: 'reservation_no_driver' },
    ]);
  });

  test('keeps the first hold', async ({ world }) => {
    await setUpFailedSearch(world);
    await advanceAndSettle(world, SEARCH_SECONDS);
    expect(world.providers.payments.holds()).toMatchObject([{ state: 'authorized' }]);
  });

  test('is reported as missed 30 minutes after the pick-up time', async ({ world }) => {
    const { rider, booking } = await setUpFailedSearch(world);
    await advanceToMinutesBefore(world, booking, -30);
    expect((await readBooking(rider, booking)).status).toBe('missed');
    expect(listTexts(world, rider.email).at(-1)).toContain('couldn’t send your cab');
    expect(await world.listAttentionKinds()).toEqual(['reservation_no_driver']);
  });

  test('releases the hold once missed', async ({ world }) => {
    const { booking } = await setUpFailedSearch(world);
    await advanceToMinutesBefore(world, booking, -30);
    await advanceAndSettle(world, 5 * MINUTE);
    expect(world.providers.payments.holds()).toMatchObject([{ state: 'released' }]);
  });

  test('stops when the rider cancels the booking', async ({ world }) => {
    const { rider, booking } = await setUpFailedSearch(world);
    await rider.call(bookingRoutes.cancel, about(booking));
    await advanceAndSettle(world, SEARCH_SECONDS);
    expect(await readBooking(rider, booking)).toMatchObject({
      status: 'cancelled',
      tripStatus: 'cancelled',
    });
  });
});

describe('a cancelled trip', () => {
  test('is replaced if the driver withdrew', async ({ world }) => {
    const { rider, driver, booking, trip } = await setUpAcceptedReservation(world);
    await driver.call(tripRoutes.cancel, about(trip, { reason: 'Flat tire' }));
    await world.advance();
    expect((await readBooking(rider, booking)).tripStatus).toBe('requested');
  });

  test('is replaced if the driver was suspended', async ({ world }) => {
    const { rider, driver, booking } = await setUpAcceptedReservation(world);
    const agent = await world.agent();
    await agent.call(fleetRoutes.suspend, {
      params: { userId: driver.id },
      body: { reason: 'Licence' },
    });
    await world.advance();
    expect((await readBooking(rider, booking)).tripStatus).toBe('requested');
  });

  test('is not replaced after a no-show', async ({ world }) => {
    const { rider, driver, booking, trip } = await setUpAcceptedReservation(world);
    await advanceToMinutesBefore(world, booking, -5, [[driver, pickup]]);
    await driver.call(tripRoutes.arrive, about(trip));
    await driver.call(tripRoutes.cancel, about(trip, { reason: 'No-show' }));
    await world.advance();
    expect((await readBooking(rider, booking)).status).toBe('cancelled');
  });

  test('is replaced on the first hold after a declined extra hold', async ({ world }) => {
    const { rider, driver, booking, trip } = await setUpAcceptedReservation(world);
    world.providers.payments.authorize = async () => ({ state: 'declined' });
    const change = { stop: 'dropoff', place: { label: 'Pemberton', ...north(pickup, 25_000) } };
    await expect(rider.call(stopRoutes.change, about(trip, change))).rejects.toMatchObject({
      code: 'card_declined',
    });

    await driver.call(tripRoutes.cancel, about(trip));
    await world.advance();
    expect(await readBooking(rider, booking)).toMatchObject({
      tripStatus: 'requested',
      problem: null,
    });
  });

  test('is not replaced if an agent cancelled it', async ({ world }) => {
    const { rider, booking, trip } = await setUpAcceptedReservation(world);
    await (await world.agent()).call(tripRoutes.cancel, about(trip));
    await world.advance();
    expect((await readBooking(rider, booking)).status).toBe('cancelled');
  });
});

describe('a rider with an open trip', () => {
  async function setUpBusyRider(world) {
    const ride = await rideUntil(world, 'in_progress');
    const booking = await createBooking(world, ride.rider);
    await advanceToMinutesBefore(world, booking, 5, [[ride.driver, pickup]]);
    return { ...ride, booking };
  }

  test('makes the reservation wait and alerts the board', async ({ world }) => {
    const { rider, booking } = await setUpBusyRider(world);
    expect(await readBooking(rider, booking)).toMatchObject({
      tripId: null,
      problem: 'rider_busy',
    });
    expect(await world.listAttentionKinds()).toContain('reservation_rider_busy');
  });

  test('is dispatched when that trip ends', async ({ world }) => {
    const { rider, driver, booking, trip } = await setUpBusyRider(world);
    await driver.call(tripRoutes.end, about(trip));
    await advanceAndSettle(world);
    expect(await readBooking(rider, booking)).toMatchObject({
      status: 'dispatched',
      problem: null,
    });
  });
});

describe('a server that was down', () => {
  test('dispatches what fell due', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await world.restart({ downSeconds: 4 * HOUR });
    await world.advance();
    expect((await readBooking(rider, booking)).tripStatus).toBe('requested');
  });

  test('reports a pick-up over two hours old instead of sending a cab', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await world.restart({ downSeconds: 6 * HOUR });
    await world.advance();
    expect(await readBooking(rider, booking)).toMatchObject({ status: 'missed', tripId: null });
    expect(await world.listAttentionKinds()).toEqual(['reservation_no_driver']);
    expect(listTexts(world, rider.email)).toEqual([expect.stringContaining('couldn’t send')]);
  });
});
