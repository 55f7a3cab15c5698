import { assignCabs, type WaitingTrip } from '@resort-taxi/domain/dispatch/assign-cabs.ts';
import type { SelectQueryBuilder } from 'kysely';
import { readConfig } from '../config/read-config.ts';
import type { Context, Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { endOffer, lockDispatch, makeOffer } from './offers.ts';
import { waitingTripColumns } from './waiting-trips.ts';
import { readIdleCabs } from './working-cabs.ts';

/** The trips that are searching or have a live offer. */
export function selectDispatchWork({
  db,
}: Scope): SelectQueryBuilder<Tables, 'trips', { id: string }> {
  return db
    .selectFrom('trips')
    .select('id')
    .where('endedAt', 'is', null)
    .where('status', '=', 'requested')
    .unionAll(db.selectFrom('offers').select('tripId as id').where('outcome', 'is', null));
}

/** Ends offers that expired, or whose trip was cancelled, or whose driver is no longer available. */
async function endStaleOffers(tx: Tx, now: Date): Promise<void> {
  const offers = await tx.db
    .selectFrom('offers')
    .innerJoin('trips', 'trips.id', 'offers.tripId')
    .leftJoin('shifts', (join) =>
      join.onRef('shifts.driverId', '=', 'offers.driverId').on('shifts.endedAt', 'is', null),
    )
    .leftJoin('trips as driverTrip', (join) =>
      join
        .onRef('driverTrip.driverId', '=', 'offers.driverId')
        .on('driverTrip.endedAt', 'is', null),
    )
    .selectAll('offers')
    .where('outcome', 'is', null)
    .where((offer) =>
      offer('expiresAt', '<=', now)
        .or('trips.status', '!=', 'requested')
        .or('shifts.id', 'is', null)
        .or('shifts.breakStartedAt', 'is not', null)
        .or('driverTrip.id', 'is not', null),
    )
    .forNoKeyUpdate('offers')
    .skipLocked()
    .execute();
  for (const offer of offers)
    await endOffer(tx, offer, offer.expiresAt <= now ? 'lapsed' : 'withdrawn');
}

async function lockWaitingTrips(
  tx: Tx,
  now: Date,
): Promise<(WaitingTrip & { searchEndsAt: Date })[]> {
  const trips = await tx.db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .select([...waitingTripColumns, 'searchEndsAt'])
    .where('endedAt', 'is', null)
    .where('status', '=', 'requested')
    .where('awaitsCard', '=', false)
    .where('searchEndsAt', '>', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('offers')
            .select('offers.id')
            .whereRef('tripId', '=', 'trips.id')
            .where('outcome', 'is', null),
        ),
      ),
    )
    // Whoever holds a trip's lock is changing it, and wakes another round.
    .forNoKeyUpdate('trips')
    .skipLocked()
    .execute();
  return trips.map((trip) => ({ ...trip, waitingSince: trip.waitingSince.getTime() }));
}

/** Offers waiting trips to free cabs. One round runs at a time, across all processes. */
export async function runDispatchRound(context: Context): Promise<void> {
  if (!(await selectDispatchWork(context).executeTakeFirst())) return;
  const { matchRadiusKm } = await readConfig(context);

  await inTransaction(context, async (tx) => {
    await lockDispatch(tx);
    const now = tx.clock.now();
    await endStaleOffers(tx, now);
    const waiting = await lockWaitingTrips(tx, now);
    if (waiting.length === 0) return;

    const cabs = (await readIdleCabs(tx)).filter((cab) => !cab.holdsOffer);
    const assignments = assignCabs({ now: now.getTime(), waiting, cabs, matchRadiusKm });
    const driverByTrip = new Map(assignments.map(({ tripId, driverId }) => [tripId, driverId]));
    for (const trip of waiting) {
      const driverId = driverByTrip.get(trip.id);
      if (driverId) await makeOffer(tx, trip, driverId);
    }
  });
}
