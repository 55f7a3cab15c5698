import { isDeepStrictEqual } from 'node:util';
import type { Quote } from '@resort-taxi/domain/contract/quotes.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import {
  stopRefusals,
  type StopChange,
  type StopQuote,
} from '@resort-taxi/domain/contract/stops.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import {
  canChangeStop,
  MAX_PICKUP_MOVE_M,
  MAX_PICKUP_MOVES,
} from '@resort-taxi/domain/stop-change.ts';
import { nextStop } from '@resort-taxi/domain/trip.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Scope } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import {
  amendTrip,
  createStepRefusal,
  recordEvent,
  resetRouteAhead,
} from '../trips/change-trip.ts';
import { priceColumns } from '../trips/quote.ts';
import { findTripFor, lockTripFor, type TripRecord, type Viewer } from '../trips/trip-record.ts';
import { authorizeExtraHold, calculateExtraHoldCents, prepareExtraHold } from './extra-hold.ts';
import { notifyStopChange } from './messages.ts';
import { quoteStopChange } from './quote-stop-change.ts';

type StopChangeRequest = StopChange & { reason?: string };

const eventKinds = { pickup: 'pickup_moved', dropoff: 'destination_changed' } as const;
const agentActions = { pickup: 'move_pickup', dropoff: 'change_destination' } as const;

async function assertChangeAllowed(
  { db }: Scope,
  caller: Viewer,
  trip: TripRecord,
  { stop, place }: StopChange,
): Promise<void> {
  if (!canChangeStop(trip.status, stop)) throw createStepRefusal(trip);
  if (stop === 'dropoff' || caller.role === 'agent') return;

  if (metresBetween(trip.pickup, place) > MAX_PICKUP_MOVE_M)
    throw new Refusal(stopRefusals.pickup_move_too_far);
  const moves = await db
    .selectFrom('tripEvents')
    .select('id')
    .where('tripId', '=', trip.id)
    .where('kind', '=', eventKinds.pickup)
    .where('userId', '=', caller.id)
    .execute();
  if (moves.length >= MAX_PICKUP_MOVES) throw new Refusal(stopRefusals.too_many_pickup_moves);
}

async function saveStopChange(
  tx: Tx,
  caller: Viewer,
  trip: TripRecord,
  { stop, place, reason }: StopChangeRequest,
  quote: Quote,
): Promise<void> {
  const price = priceColumns(trip.tariff, quote);
  const isCapLifted = stop === 'dropoff' || trip.capCents === null;
  await tx.db
    .updateTable('bookings')
    .set({ ...price, [stop]: JSON.stringify(place), capCents: isCapLifted ? null : price.capCents })
    .where('id', '=', trip.bookingId)
    .execute();
  await amendTrip(tx, trip, {
    ...resetRouteAhead(tx, nextStop({ ...trip, [stop]: place }) !== null),
    previousCapsCents: trip.previousCapsCents.concat(trip.capCents ?? []),
  });
  await recordEvent(tx, trip.id, eventKinds[stop], { userId: caller.id });
  if (caller.role === 'agent')
    await recordAction(tx, caller, { action: agentActions[stop], subjectId: trip.id, reason });
  await notifyStopChange(tx, trip, stop, caller.id);
}

export async function previewStopChange(
  context: Context,
  caller: Viewer,
  tripId: string,
  change: StopChange,
): Promise<StopQuote> {
  const trip = await findTripFor(context, caller, tripId);
  await assertChangeAllowed(context, caller, trip, change);
  const quote = await quoteStopChange(context, trip, change);
  return { ...quote, extraHoldCents: await calculateExtraHoldCents(context, trip, quote) };
}

/** The router and the card provider are called between transactions, so each one revalidates. */
export async function changeStop(
  context: Context,
  caller: Viewer,
  tripId: string,
  change: StopChangeRequest,
): Promise<void> {
  const isApplied = (trip: TripRecord): boolean =>
    isDeepStrictEqual(trip[change.stop], change.place);

  const quotedTrip = await findTripFor(context, caller, tripId);
  if (isApplied(quotedTrip)) return;
  await assertChangeAllowed(context, caller, quotedTrip, change);
  const quote = await quoteStopChange(context, quotedTrip, change);

  const hold = await inTransaction(context, async (tx) => {
    const trip = await lockTripFor(tx, caller, tripId);
    await assertChangeAllowed(tx, caller, trip, change);
    return prepareExtraHold(tx, trip, quote, caller.role === 'rider');
  });
  if (hold) await authorizeExtraHold(context, hold);

  await inTransaction(context, async (tx) => {
    const trip = await lockTripFor(tx, caller, tripId);
    if (isApplied(trip)) return;
    await assertChangeAllowed(tx, caller, trip, change);
    const otherStop = change.stop === 'pickup' ? 'dropoff' : 'pickup';
    const isQuoteStale =
      !isDeepStrictEqual(trip[otherStop], quotedTrip[otherStop]) ||
      (await calculateExtraHoldCents(tx, trip, quote)) > 0;
    if (isQuoteStale) throw new Refusal(stopRefusals.concurrent_stop_change);
    await saveStopChange(tx, caller, trip, change, quote);
  });
}
