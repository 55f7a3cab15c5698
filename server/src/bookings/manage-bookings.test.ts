import { randomUUID } from 'node:crypto';
import { bookingRoutes, MAX_OPEN_RESERVATIONS } from '@resort-taxi/domain/contract/bookings.ts';
import { describe, expect } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  advanceToMinutesBefore,
  buildBookingBody,
  createBooking,
  getTimeAfter,
  guest,
  listTexts,
  readBooking,
  skiVan,
} from '@resort-taxi/test/support/bookings.ts';
import { about, cards, dropoff, north, routerOf } from '@resort-taxi/test/support/rides.ts';

const DAY_MINUTES = 24 * 60;

const updateBooking = (world, user, booking, details) =>
  user.call(bookingRoutes.update, about(booking, buildBookingBody(world, details)));

describe('reserving', () => {
  test.for([30, 90 * DAY_MINUTES])('%i minutes ahead is accepted', async (minutes, { world }) => {
    const pickupAt = getTimeAfter(world, minutes);
    const booking = await createBooking(world, await world.rider(), { pickupAt });
    expect(booking).toMatchObject({ status: 'scheduled', tripId: null, pickupAt });
  });

  test.for([
    [29, 'pickup_too_soon'],
    [90 * DAY_MINUTES + 1, 'pickup_too_far'],
  ])('%i minutes ahead is refused with %s', async ([minutes, code], { world }) => {
    const pickupAt = getTimeAfter(world, minutes);
    await expect(createBooking(world, await world.rider(), { pickupAt })).rejects.toMatchObject({
      code,
    });
  });

  test.for([
    ['no time', { pickupAt: undefined }, 'one_time_required'],
    [
      'both times',
      { pickupAt: '2027-02-01T10:00:00Z', arriveBy: '2027-02-01T12:00:00Z' },
      'one_time_required',
    ],
    ['a card that is not saved', { paymentMethod: 'card' }, 'no_card'],
    ['a guest', { guest }, 'forbidden'],
    ['needs that no cab fits', { needs: { passengers: 5 } }, 'no_cab_fits'],
  ])('a rider’s request with %s is refused', async ([, details, code], { world }) => {
    await world.driver();
    await expect(createBooking(world, await world.rider(), details)).rejects.toMatchObject({
      code,
    });
  });

  test('the card is not authorised at booking', async ({ world }) => {
    await createBooking(world, await world.rider({ card: cards.good }), {
      paymentMethod: 'card',
      pickupAt: getTimeAfter(world, 30),
    });
    await world.advance();
    expect(world.providers.payments.holds()).toEqual([]);
  });

  test('concurrent repeats create one booking', async ({ world }) => {
    const rider = await world.rider();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => createBooking(world, rider, { id })));
    expect((await rider.call(bookingRoutes.list)).items).toMatchObject([{ id }]);
  });

  test('another rider’s id is refused', async ({ world }) => {
    const { id } = await createBooking(world, await world.rider());
    await expect(createBooking(world, await world.rider(), { id })).rejects.toMatchObject({
      code: 'id_taken',
    });
  });

  test('open reservations are limited per rider', async ({ world }) => {
    const rider = await world.rider();
    for (let count = 0; count < MAX_OPEN_RESERVATIONS; count++) await createBooking(world, rider);
    await expect(createBooking(world, rider)).rejects.toMatchObject({
      code: 'too_many_reservations',
    });
  });

  test.for([
    [{ passengers: 6, skis: true }, true],
    [{ passengers: 6, wheelchair: true }, false],
  ])('the fit check of %o counts offline cabs and answers %s', async ([body, fits], { world }) => {
    await world.driver({ cab: skiVan });
    const rider = await world.rider();
    expect(await rider.call(bookingRoutes.checkFit, { body })).toEqual({ fits });
  });
});

describe('reading', () => {
  test('other riders and drivers cannot see a booking', async ({ world }) => {
    const booking = await createBooking(world, await world.rider());
    for (const stranger of [await world.rider(), await world.driver()]) {
      await expect(readBooking(stranger, booking)).rejects.toMatchObject({ status: 404 });
      expect((await stranger.call(bookingRoutes.list)).items).toEqual([]);
    }
  });

  test('pages run soonest first and skip no booking with an equal time', async ({ world }) => {
    const rider = await world.rider();
    for (const minutes of [300, 100, 200, 200])
      await createBooking(world, rider, { pickupAt: getTimeAfter(world, minutes) });
    const first = await rider.call(bookingRoutes.list, { query: { limit: 2 } });
    const second = await rider.call(bookingRoutes.list, { query: { cursor: first.next } });
    expect([...first.items, ...second.items].map(({ pickupAt }) => pickupAt)).toEqual(
      [100, 200, 200, 300].map((minutes) => getTimeAfter(world, minutes)),
    );
  });

  test('the date filter uses the town’s midnight', async ({ world }) => {
    const rider = await world.rider();
    const { id } = await createBooking(world, rider, { pickupAt: '2027-01-20T23:59:00-07:00' });
    await createBooking(world, rider, { pickupAt: '2027-01-21T00:00:00-07:00' });
    const { items } = await rider.call(bookingRoutes.list, { query: { date: '2027-01-20' } });
    expect(items).toMatchObject([{ id }]);
  });

  test.for(['tanaka', '(604) 938-01'])(
    'an agent finds a booking by "%s"',
    async (search, { world }) => {
      const agent = await world.agent();
      await createBooking(world, await world.rider());
      const { id } = await createBooking(world, agent, { guest });
      expect((await agent.call(bookingRoutes.list, { query: { search } })).items).toMatchObject([
        { id },
      ]);
    },
  );
});

describe('changing', () => {
  test('a later time postpones dispatch', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await updateBooking(world, rider, booking, { pickupAt: getTimeAfter(world, 600) });
    await advanceToMinutesBefore(world, booking, 0);
    expect((await readBooking(rider, booking)).status).toBe('scheduled');
  });

  test.for([
    ['the same stops keep the price', dropoff, 5],
    ['a new destination is priced again', { label: 'Alpine', ...north(dropoff, 900) }, 8],
  ])('%s', async ([, newDropoff, expectedKm], { world }) => {
    const rider = await world.rider();
    world.providers.routing = routerOf(5, 10);
    const booking = await createBooking(world, rider);
    world.providers.routing = routerOf(8, 20);
    const updated = await updateBooking(world, rider, booking, { dropoff: newDropoff });
    expect(updated.estimate.distanceKm).toBe(expectedKm);
  });

  test('a note can still change inside the 30 minutes', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await advanceToMinutesBefore(world, booking, 28);
    const updated = await updateBooking(world, rider, booking, {
      pickupAt: booking.pickupAt,
      needs: { note: 'Lobby door' },
    });
    expect(updated.needs.note).toBe('Lobby door');
  });

  test('a dispatched booking cannot change', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await advanceToMinutesBefore(world, booking, 10);
    await expect(updateBooking(world, rider, booking, {})).rejects.toMatchObject({
      code: 'booking_dispatched',
    });
  });

  test('the rider is told of an agent’s change', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await updateBooking(world, await world.agent(), booking, { pickupAt: '2027-01-16T12:00:00Z' });
    await world.advance();
    expect(listTexts(world, rider.email)).toEqual([
      expect.stringMatching(/Dispatch changed.*Jan 16 at 5:00\sa\.m\. Whistler time/s),
    ]);
  });
});

describe('cancelling before dispatch', () => {
  test('a cancelled booking is never dispatched', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await rider.call(bookingRoutes.cancel, about(booking));
    await advanceToMinutesBefore(world, booking, 0);
    expect(await readBooking(rider, booking)).toMatchObject({ status: 'cancelled', tripId: null });
  });

  test('the rider is told once of an agent’s repeated cancel', async ({ world }) => {
    const [rider, agent] = [await world.rider(), await world.agent()];
    const booking = await createBooking(world, rider);
    await agent.call(bookingRoutes.cancel, about(booking, { reason: 'Highway closed' }));
    await agent.call(bookingRoutes.cancel, about(booking, { reason: 'Highway closed' }));
    await world.advance();
    expect(listTexts(world, rider.email)).toEqual([expect.stringContaining('cancelled')]);
  });

  test('another rider cannot cancel', async ({ world }) => {
    const booking = await createBooking(world, await world.rider());
    const stranger = await world.rider();
    await expect(stranger.call(bookingRoutes.cancel, about(booking))).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('the reminder', () => {
  test('is sent once, an hour ahead', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    const counts = [];
    for (const minutes of [61, 60, 45]) {
      await advanceToMinutesBefore(world, booking, minutes);
      counts.push(listTexts(world, rider.email).length);
    }
    expect(counts).toEqual([0, 1, 1]);
  });

  test('opens the reservation in the app', async ({ world }) => {
    const rider = await world.rider();
    const booking = await createBooking(world, rider);
    await advanceToMinutesBefore(world, booking, 60);
    const live = await rider.connect({ after: 0 });
    const { alert } = await live.next({ about: 'reservation_reminder' });
    expect(alert.href).toBe(`/reservations/${booking.id}`);
  });
});
