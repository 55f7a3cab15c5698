import { agentTripRefusals, type Redispatch } from '@resort-taxi/domain/contract/agent-trips.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { cabFits } from '@resort-taxi/domain/needs.ts';
import { canRedispatch } from '@resort-taxi/domain/redispatch.ts';
import { recordAction } from '../audit/record-action.ts';
import { endOffer, lockDispatch, makeOffer } from '../dispatch/offers.ts';
import { readIdleCabs } from '../dispatch/working-cabs.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { cancelForCompany } from '../trips/cancel-trip.ts';
import { amendTrip, createStepRefusal } from '../trips/change-trip.ts';
import { claimRiderSlot, openTrip } from '../trips/open-trip.ts';
import { secureCard } from '../trips/secure-card.ts';
import { findTrip, lockTripFor, type TripRecord } from '../trips/trip-record.ts';

async function assertCabIsAvailable(tx: Tx, trip: TripRecord, driverId: string): Promise<void> {
  const cab = (await readIdleCabs(tx)).find((idleCab) => idleCab.driverId === driverId);
  if (!cab || cab.holdsOffer) throw new Refusal(agentTripRefusals.cab_unavailable);
  if (!cabFits(cab, trip.needs)) throw new Refusal(agentTripRefusals.cab_does_not_fit);
}

async function assertNoOtherOpenTrip(tx: Tx, trip: TripRecord): Promise<void> {
  const otherTrip = await tx.db
    .selectFrom('trips')
    .select('id')
    .where('endedAt', 'is', null)
    .where('id', '!=', trip.id)
    .where((other) => other('bookingId', '=', trip.bookingId).or('riderId', '=', trip.riderId))
    .executeTakeFirst();
  if (otherTrip) throw new Refusal(agentTripRefusals.rider_has_open_trip);
}

/** Withdraws the trip's live offer, if any, and offers the trip to `driverId`. */
export function offerToCab(
  context: Context,
  agent: Caller,
  tripId: string,
  { driverId, reason }: { driverId: string; reason?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    await lockDispatch(tx);
    const trip = await lockTripFor(tx, agent, tripId);
    if (trip.status !== 'requested' || trip.searchEndsAt <= tx.clock.now())
      throw createStepRefusal(trip);

    const offers = await tx.db
      .selectFrom('offers')
      .selectAll()
      .where('tripId', '=', tripId)
      .forNoKeyUpdate()
      .execute();
    const liveOffer = offers.find(({ outcome }) => outcome === null);
    if (liveOffer?.driverId === driverId) return;
    if (offers.some((offer) => offer.driverId === driverId && offer.outcome !== 'withdrawn')) {
      throw new Refusal(agentTripRefusals.cab_passed_trip);
    }
    await assertCabIsAvailable(tx, trip, driverId);

    await recordAction(tx, agent, { action: 'offer_trip', subjectId: tripId, reason });
    if (liveOffer) await endOffer(tx, liveOffer, 'withdrawn');
    await amendTrip(tx, trip, { chosenDriverId: driverId });
    await makeOffer(tx, trip, driverId);
  });
}

/** Opens a new trip that keeps the booking's quote, card hold and queue position. */
export async function redispatchTrip(
  context: Context,
  agent: Caller,
  tripId: string,
  { id, driverId, reason }: Redispatch,
): Promise<void> {
  const newTrip = await inTransaction(context, async (tx) => {
    await lockDispatch(tx);
    const trip = await lockTripFor(tx, agent, tripId);
    const existingTrip = await findTrip(tx, id);
    if (existingTrip?.bookingId === trip.bookingId) return existingTrip;

    if (!canRedispatch(trip, tx.clock.now())) throw createStepRefusal(trip);
    await assertNoOtherOpenTrip(tx, trip);
    if (driverId) await assertCabIsAvailable(tx, trip, driverId);

    const action = trip.endedAt ? 'restart_search' : 'replace_cab';
    await recordAction(tx, agent, { action, subjectId: tripId, reason });
    if (!trip.endedAt) await cancelForCompany(tx, trip, agent);
    if (trip.riderId) await claimRiderSlot(tx, trip.riderId, id);
    const openedTrip = await openTrip(tx, {
      id,
      bookingId: trip.bookingId,
      riderId: trip.riderId,
      riderPresent: false,
      waitingSince: trip.waitingSince,
      chosenDriverId: driverId,
    });
    // Offered directly, because the dispatch round could give the cab to another trip.
    if (driverId && !openedTrip.awaitsCard) await makeOffer(tx, openedTrip, driverId);
    return openedTrip;
  });
  await secureCard(context, newTrip);
}
