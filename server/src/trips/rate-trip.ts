import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { amendTrip, createStepRefusal } from './change-trip.ts';
import { lockTripFor, type Viewer } from './trip-record.ts';

export function rateTrip(
  context: Context,
  rider: Viewer,
  tripId: string,
  { rating, comment }: { rating: number; comment?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await lockTripFor(tx, rider, tripId);
    if (trip.status !== 'completed') throw createStepRefusal(trip);
    await amendTrip(tx, trip, { rating, ratingComment: (comment ?? trip.ratingComment) || null });
  });
}
