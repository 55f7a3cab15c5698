import { randomUUID } from 'node:crypto';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { createBooking, getTimeAfter, guest } from '@resort-taxi/test/support/bookings.ts';
import { waitForBlockedQuery } from '@resort-taxi/test/support/locks.ts';
import { expect } from 'vitest';
import { inTransaction } from '../platform/transaction.ts';
import { takeStep } from '../trips/change-trip.ts';
import { openTrip } from '../trips/open-trip.ts';
import { lockTrip } from '../trips/trip-record.ts';
import { lockReservation } from './reservation-record.ts';

const listUnlockedTrips = ({ db }) =>
  db.selectFrom('trips').select('id').forNoKeyUpdate().skipLocked().execute();

test('lockReservation also locks a trip that was opened while it waited', async ({ world }) => {
  const details = { guest, pickupAt: getTimeAfter(world, 0) };
  const { id: bookingId, tripId } = await createBooking(world, await world.agent(), details);
  const renewalId = randomUUID();

  let unlockedTrips;
  await inTransaction(world.context, async (renewalTx) => {
    await takeStep(renewalTx, await lockTrip(renewalTx, tripId), 'give_up');
    await openTrip(renewalTx, { id: renewalId, bookingId, riderId: null, riderPresent: false });
    unlockedTrips = inTransaction(world.context, async (tx) => {
      await lockReservation(tx, bookingId);
      return listUnlockedTrips(world);
    });
    await waitForBlockedQuery(world);
  });

  expect(await unlockedTrips).not.toContainEqual({ id: renewalId });
});
