import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  createBooking,
  getTimeAfter,
  listTexts,
  readBooking,
} from '@resort-taxi/test/support/bookings.ts';
import { routerOf } from '@resort-taxi/test/support/rides.ts';

const arriveBy = '2027-01-16T13:00:00Z';
const snowMargin = { minutes: 60, lastDate: '2027-01-16' };

/** A rider's reservation with a 100-minute drive, and an agent who is not a manager. */
async function setUpReservation(world, details = { arriveBy }) {
  world.providers.routing = routerOf(120, 100);
  const rider = await world.rider();
  const agent = await world.agent({ isManager: false });
  const booking = await createBooking(world, rider, details);
  const setMargin = (value) =>
    agent.call(bookingRoutes.setSnowMargin, { body: { snowMargin: value } });
  const readPickupTime = async () => (await readBooking(rider, booking)).pickupAt;
  return { rider, booking, setMargin, readPickupTime };
}

test('"be there by" subtracts the drive and 15 minutes', async ({ world }) => {
  const { booking } = await setUpReservation(world);
  expect(booking.pickupAt).toBe('2027-01-16T11:05:00.000Z');
});

test('a raised margin moves an existing reservation', async ({ world }) => {
  const { setMargin, readPickupTime } = await setUpReservation(world);
  expect(await setMargin(snowMargin)).toEqual({ movedCount: 1 });
  expect(await readPickupTime()).toBe('2027-01-16T10:20:00.000Z');
});

test('a raised margin applies to a new reservation', async ({ world }) => {
  const { rider, setMargin } = await setUpReservation(world);
  await setMargin(snowMargin);
  expect((await createBooking(world, rider, { arriveBy })).pickupAt).toBe(
    '2027-01-16T10:20:00.000Z',
  );
});

test('the rider is told the moved time', async ({ world }) => {
  const { rider, setMargin } = await setUpReservation(world);
  await setMargin(snowMargin);
  await world.advance();
  expect(listTexts(world, rider.email)).toEqual([
    expect.stringMatching(/has moved.*3:20\sa\.m\./s),
  ]);
});

test.for([
  ['a fixed pick-up time', { pickupAt: arriveBy }],
  ['an arrival after the last date', { arriveBy: '2027-01-17T13:00:00Z' }],
])('a raised margin does not move %s', async ([, details], { world }) => {
  const { booking, setMargin, readPickupTime } = await setUpReservation(world, details);
  await setMargin(snowMargin);
  expect(await readPickupTime()).toBe(booking.pickupAt);
});

test('clearing the margin moves the reservation back', async ({ world }) => {
  const { booking, setMargin, readPickupTime } = await setUpReservation(world);
  await setMargin(snowMargin);
  await setMargin(null);
  expect(await readPickupTime()).toBe(booking.pickupAt);
});

test('a reservation that would move into the past is dispatched now', async ({ world }) => {
  const { rider, booking, setMargin } = await setUpReservation(world, {
    arriveBy: getTimeAfter(world, 150),
  });
  await setMargin({ ...snowMargin, minutes: 240 });
  await world.advance();
  expect(await readBooking(rider, booking)).toMatchObject({
    status: 'dispatched',
    pickupAt: getTimeAfter(world, 0),
  });
});

test('the margin expires after its last date', async ({ world }) => {
  const { rider, setMargin } = await setUpReservation(world);
  await setMargin(snowMargin);
  await world.advance(2 * DAY);
  expect(await rider.call(bookingRoutes.getSnowMargin)).toEqual({ snowMargin: null });
});
