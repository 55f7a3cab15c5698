import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { addSeconds, MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import { about, cards, dropoff, north, pickup } from './rides.ts';

export const skiVan = { seats: 6, hasSkiRack: true, vehicleMake: 'Toyota Sienna' };
export const guest = { name: 'Ms Tanaka', phone: '+16049380111' };

export const getTimeAfter = (world, minutes) =>
  addSeconds(world.clock.now(), minutes * MINUTE).toISOString();

/** The base trip, paid in the cab, three hours from now. */
export const buildBookingBody = (world, details = {}) => ({
  pickup,
  dropoff,
  paymentMethod: 'driver',
  pickupAt: 'arriveBy' in details ? undefined : getTimeAfter(world, 180),
  ...details,
});

export const createBooking = (world, user, details = {}) =>
  user.call(bookingRoutes.create, {
    body: { id: randomUUID(), ...buildBookingBody(world, details) },
  });

export const readBooking = (user, booking) => user.call(bookingRoutes.get, about(booking));

/** A second pass lets the scheduler react to what the first pass's jobs stored. */
export async function advanceAndSettle(world, seconds = 0) {
  await world.advance(seconds);
  await world.advance();
}

/** Moves the clock to `minutes` before the pick-up. Each of `cabs`, `[driver, position]`, reports there. */
export async function advanceToMinutesBefore(world, booking, minutes, cabs = []) {
  const target = addSeconds(new Date(booking.pickupAt), -minutes * MINUTE);
  const seconds = secondsBetween(world.clock.now(), target);
  // Marked as seen before the jump, so that no sweep finds the fleet silent in between.
  for (const [{ id }] of cabs)
    await world.db
      .updateTable('cabPositions')
      .set({ seenAt: target })
      .where('driverId', '=', id)
      .execute();
  world.clock.advance(seconds);
  for (const [driver, position] of cabs) await driver.moveTo(position);
  await advanceAndSettle(world);
}

export async function acceptCurrentOffer(driver) {
  const { offer } = await driver.call(dispatchRoutes.offer);
  return driver.call(dispatchRoutes.accept, { params: { id: offer.tripId } });
}

export const listTexts = (world, contact) =>
  world.providers.mailbox.to(contact).map(({ text }) => text);

/** A card reservation whose cab, 2 km away, accepted 25 minutes before the pick-up. */
export async function setUpAcceptedReservation(world) {
  const position = north(pickup, 2000);
  const rider = await world.rider({ card: cards.good });
  const driver = await world.driver({ at: position });
  const booking = await createBooking(world, rider, { paymentMethod: 'card' });
  await advanceToMinutesBefore(world, booking, 25, [[driver, position]]);
  return { rider, driver, booking, trip: await acceptCurrentOffer(driver) };
}
