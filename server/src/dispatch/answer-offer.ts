import { dispatchRefusals } from '@resort-taxi/domain/contract/dispatch.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { cabsChanged, lockDriver } from '../drivers/drivers.ts';
import { readDriverStatus } from '../drivers/shifts.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { takeStep } from '../trips/change-trip.ts';
import { lockOpenTrip, lockTrip, type Viewer } from '../trips/trip-record.ts';
import { viewTrip } from '../trips/trip-view.ts';
import { endOffer, type OfferRow } from './offers.ts';

function lockNewestOffer(tx: Tx, driverId: string, tripId: string): Promise<OfferRow> {
  return tx.db
    .selectFrom('offers')
    .selectAll()
    .where('tripId', '=', tripId)
    .where('driverId', '=', driverId)
    .orderBy('id', 'desc')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal(generalRefusals.not_found));
}

export async function acceptOffer(context: Context, driver: Viewer, tripId: string): Promise<Trip> {
  await inTransaction(context, async (tx) => {
    await lockDriver(tx, driver.id);
    const trip = await lockTrip(tx, tripId);
    const offer = await lockNewestOffer(tx, driver.id, tripId);
    if (offer.outcome === 'accepted') return;

    const at = tx.clock.now();
    const { online, breakStartedAt, vehicle } = await readDriverStatus(tx, driver.id);
    const isLive = offer.outcome === null && offer.expiresAt > at;
    const isFree = online && !breakStartedAt && !(await lockOpenTrip(tx, 'driverId', driver.id));
    if (!isLive || !isFree || trip?.status !== 'requested')
      throw new Refusal(dispatchRefusals.offer_ended);

    const { marker } = await tx.db
      .selectFrom('cabPositions')
      .select('marker')
      .where('driverId', '=', driver.id)
      .executeTakeFirstOrThrow();
    const acceptedFrom = marker.fix && JSON.stringify({ lat: marker.fix.lat, lng: marker.fix.lng });
    const changes = {
      driverId: driver.id,
      acceptedAt: at,
      acceptedFrom,
      vehicle: JSON.stringify(vehicle),
    };
    // The trip before the offer's end, so that the driver's screen goes straight from one to the other.
    await takeStep(tx, trip, 'accept', { userId: driver.id, at, changes });
    await endOffer(tx, offer, 'accepted');
  });
  return viewTrip(context, driver, tripId);
}

export function declineOffer(context: Context, driver: Viewer, tripId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const offer = await lockNewestOffer(tx, driver.id, tripId);
    if (offer.outcome === 'accepted') throw new Refusal(dispatchRefusals.offer_ended);
    if (offer.outcome) return;
    await endOffer(tx, offer, 'declined');
    tx.signal(cabsChanged, {});
  });
}
