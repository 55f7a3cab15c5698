import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  advanceToMinutesBefore,
  setUpAcceptedReservation,
} from '@resort-taxi/test/support/bookings.ts';
import { about } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('a reservation’s cancel fee is not charged before the cab has to depart', async ({
  world,
}) => {
  const { rider, booking, trip } = await setUpAcceptedReservation(world);
  await advanceToMinutesBefore(world, booking, 10);
  const cancelled = await rider.call(tripRoutes.cancel, about(trip));
  await world.advance();
  expect(cancelled).toMatchObject({ cancelledBy: 'rider', totalCents: null });
  expect(world.providers.payments.holds()).toMatchObject([{ state: 'released' }]);
});

test('a reservation’s cancel fee is charged from three minutes after the cab had to depart', async ({
  world,
}) => {
  const { rider, booking, trip } = await setUpAcceptedReservation(world);
  await advanceToMinutesBefore(world, booking, 0);
  await rider.call(bookingRoutes.cancel, about(booking));
  expect((await rider.call(tripRoutes.receipt, about(trip))).totalCents).toBe(525);
});
