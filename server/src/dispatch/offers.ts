import type { Offer } from '@resort-taxi/domain/contract/dispatch.ts';
import { driveSeconds, waitMinutes } from '@resort-taxi/domain/eta.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { OFFER_SECONDS } from '@resort-taxi/domain/trip.ts';
import type { Selectable } from 'kysely';
import type { Context, Scope } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import type { Inbox } from '../platform/live/inbox.ts';
import { announce, queueMessage } from '../platform/live/messages.ts';
import type { Tables } from '../platform/tables.ts';
import { takeTurn, type Tx } from '../platform/transaction.ts';
import { recordEvent } from '../trips/change-trip.ts';
import type { OfferOutcome } from './tables.ts';
import { offerText } from './text.ts';

export type OfferRow = Selectable<Tables['offers']>;

const offerMessage: Kind<{ tripId: string }> = { name: 'offer' };
const offerEndedMessage: Kind<{ tripId: string }> = { name: 'offer_ended' };

/** Serializes the transactions that make offers, so that no cab or trip gets two. */
export function lockDispatch(tx: Tx): Promise<void> {
  return takeTurn(tx, 'dispatch');
}

/** The caller holds `lockDispatch`. The offer expires no later than the trip's search. */
export async function makeOffer(
  tx: Tx,
  { id: tripId, searchEndsAt }: { id: string; searchEndsAt: Date },
  driverId: string,
): Promise<void> {
  const offeredAt = tx.clock.now();
  const offerEndsAt = addSeconds(offeredAt, OFFER_SECONDS);
  const expiresAt = searchEndsAt < offerEndsAt ? searchEndsAt : offerEndsAt;
  await tx.db.insertInto('offers').values({ tripId, driverId, offeredAt, expiresAt }).execute();
  await recordEvent(tx, tripId, 'offered', { userId: driverId });
  await queueMessage(tx, driverId, offerMessage, { tripId }, { alerts: true });
  announce(tx, 'board', { role: 'agent' });
}

/** Ends a live offer that the caller has locked. */
export async function endOffer(
  tx: Tx,
  { id, tripId, driverId }: OfferRow,
  outcome: OfferOutcome,
): Promise<void> {
  await tx.db.updateTable('offers').set({ outcome }).where('id', '=', id).execute();
  if (outcome !== 'accepted')
    await recordEvent(tx, tripId, `offer_${outcome}`, { userId: driverId });
  await queueMessage(tx, driverId, offerEndedMessage, { tripId });
  announce(tx, 'board', { role: 'agent' });
}

export async function readOffer({ db, clock }: Scope, driverId: string): Promise<Offer | null> {
  const row = await db
    .selectFrom('offers')
    .innerJoin('trips', 'trips.id', 'offers.tripId')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('cabPositions', 'cabPositions.driverId', 'offers.driverId')
    .innerJoin('shifts', 'shifts.driverId', 'offers.driverId')
    .select([
      'tripId',
      'offeredAt',
      'expiresAt',
      'bookings.kind',
      'pickupAt',
      'pickup',
      'dropoff',
      'estimate',
      'paymentMethod',
      'needs',
      'quotedPath',
      'marker',
    ])
    .where('offers.driverId', '=', driverId)
    .where('outcome', 'is', null)
    .where('expiresAt', '>', clock.now())
    .where('status', '=', 'requested')
    .where('shifts.endedAt', 'is', null)
    .where('shifts.breakStartedAt', 'is', null)
    .executeTakeFirst();
  if (!row) return null;

  const { marker, needs, quotedPath, offeredAt, expiresAt, ...offer } = row;
  const cab = marker.fix ?? offer.pickup;
  return {
    ...offer,
    offeredAt: offeredAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
    pickupAt: offer.pickupAt?.toISOString() ?? null,
    pickupDistanceKm: Math.round(metresBetween(cab, offer.pickup) / 10) / 100,
    pickupMinutes: waitMinutes(driveSeconds(cab, offer.pickup)),
    path: quotedPath ?? [],
    // Not the service animal or the note, which must play no part in whether a driver accepts.
    needs: { passengers: needs.passengers, skis: needs.skis, wheelchair: needs.wheelchair },
  };
}

/** Both messages carry the offer that the driver holds now, whichever trip that is for. */
export function describeOfferMessages(context: Context, inbox: Inbox): void {
  inbox.describe(offerMessage, async (driver, { tripId }) => {
    const offer = await readOffer(context, driver.id);
    if (offer?.tripId !== tripId) return { type: 'offer', tripId, offer, alert: null };
    const { title, body } = offerText[driver.language];
    return {
      type: 'offer',
      tripId,
      offer,
      alert: {
        title,
        body: body(offer.pickup.label, offer.pickupMinutes),
        href: '/drive',
        channel: 'offers',
      },
    };
  });
  inbox.describe(offerEndedMessage, async (driver, { tripId }) => ({
    type: 'offer_ended',
    tripId,
    offer: await readOffer(context, driver.id),
    alert: null,
  }));
}
