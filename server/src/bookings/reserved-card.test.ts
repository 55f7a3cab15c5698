import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { expect, vi } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  advanceAndSettle,
  advanceToMinutesBefore,
  createBooking,
  listTexts,
  readBooking,
} from '@resort-taxi/test/support/bookings.ts';
import { about, cards } from '@resort-taxi/test/support/rides.ts';

async function setUpDueReservation(world, card) {
  const rider = await world.rider({ card });
  const booking = await createBooking(world, rider, { paymentMethod: 'card' });
  await advanceToMinutesBefore(world, booking, 25);
  const retryPayment = (user, paymentMethod) =>
    user.call(bookingRoutes.retryPayment, about(booking, { paymentMethod }));
  return { rider, booking, retryPayment };
}

test('the card is authorised at dispatch', async ({ world }) => {
  const { booking } = await setUpDueReservation(world, cards.good);
  expect(world.providers.payments.holds()).toMatchObject([
    { state: 'authorized', amountCents: booking.estimate.holdCents },
  ]);
});

test('a declined card alerts the rider and the board', async ({ world }) => {
  const { rider, booking } = await setUpDueReservation(world, cards.declined);
  expect(await readBooking(rider, booking)).toMatchObject({
    tripId: null,
    problem: 'card_declined',
  });
  expect(await world.listAttentionKinds()).toEqual(['reservation_card_declined']);
  expect(listTexts(world, rider.email)).toContainEqual(expect.stringContaining('Card declined'));
});

test('a declined card is not tried again automatically', async ({ world }) => {
  const authorize = vi.spyOn(world.providers.payments, 'authorize');
  await setUpDueReservation(world, cards.declined);
  await advanceAndSettle(world, 300);
  expect(authorize).toHaveBeenCalledOnce();
});

test('a removed card is reported like a declined one', async ({ world }) => {
  const rider = await world.rider({ card: cards.good });
  const booking = await createBooking(world, rider, { paymentMethod: 'card' });
  await rider.call(cardRoutes.remove, about((await rider.call(cardRoutes.list)).items[0]));
  await advanceToMinutesBefore(world, booking, 25);
  expect(await world.listAttentionKinds()).toEqual(['reservation_card_declined']);
});

test('saving another card dispatches the ride', async ({ world }) => {
  const { rider, booking } = await setUpDueReservation(world, cards.declined);
  await rider.call(cardRoutes.save, { body: { token: cards.good } });
  await advanceAndSettle(world);
  expect(await readBooking(rider, booking)).toMatchObject({ status: 'dispatched', problem: null });
});

test('an agent can switch a declined ride to paying the driver', async ({ world }) => {
  const { retryPayment } = await setUpDueReservation(world, cards.declined);
  expect(await retryPayment(await world.agent(), 'driver')).toMatchObject({
    status: 'dispatched',
    paymentMethod: 'driver',
  });
});

test('retrying the same card reports the decline', async ({ world }) => {
  const { rider, retryPayment } = await setUpDueReservation(world, cards.declined);
  await expect(retryPayment(rider, 'card')).rejects.toMatchObject({ code: 'card_declined' });
});

test('a retry resumes after the bank’s challenge', async ({ world }) => {
  vi.spyOn(world.providers.payments, 'authorize').mockResolvedValueOnce({ state: 'declined' });
  const { rider, retryPayment } = await setUpDueReservation(world, cards.challenged);
  const { clientSecret } = await retryPayment(rider, 'card').catch((error) => error);
  world.providers.payments.authenticate(clientSecret);
  expect((await retryPayment(rider, 'card')).status).toBe('dispatched');
});

test('a retry cannot dispatch a reservation that is not due', async ({ world }) => {
  const rider = await world.rider();
  const booking = await createBooking(world, rider);
  await expect(
    rider.call(bookingRoutes.retryPayment, about(booking, { paymentMethod: 'driver' })),
  ).rejects.toMatchObject({ code: 'step_not_allowed' });
});

test('a payment outage alerts the board', async ({ world }) => {
  vi.spyOn(world.providers.payments, 'authorize').mockRejectedValue(new Error('Timeout'));
  await setUpDueReservation(world, cards.good);
  await advanceAndSettle(world, 60);
  expect(await world.listAttentionKinds()).toEqual(['reservation_card_declined']);
});

test('the ride is dispatched when a payment outage ends', async ({ world }) => {
  const authorize = vi
    .spyOn(world.providers.payments, 'authorize')
    .mockRejectedValue(new Error('Timeout'));
  const { rider, booking } = await setUpDueReservation(world, cards.good);
  authorize.mockRestore();
  await advanceAndSettle(world, 60);
  expect((await readBooking(rider, booking)).status).toBe('dispatched');
});
