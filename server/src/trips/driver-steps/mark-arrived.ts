import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import { CLOCK_TOLERANCE_SECONDS } from '@resort-taxi/domain/fix.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { isAtPickup } from '@resort-taxi/domain/trip.ts';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/transaction.ts';
import { lastGoodFix } from '../../tracking/tracks.ts';
import { createStepRefusal, recordArrival } from '../change-trip.ts';
import { lockTrip, type Viewer } from '../trip-record.ts';
import { getStepTime, requireOwnTrip, type Tap } from './tap.ts';

export function markArrived(
  context: Context,
  driver: Viewer,
  tripId: string,
  tap: Tap,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = requireOwnTrip(driver, await lockTrip(tx, tripId));
    if (trip.status === 'cancelled') throw createStepRefusal(trip);
    if (trip.arrivedAt) return;

    const now = tx.clock.now();
    const at = getStepTime(trip, tap, now);
    // A tap made just now follows every stored fix, also one stamped slightly ahead of our clock.
    const fix = await lastGoodFix(
      tx,
      driver.id,
      at < now ? at : addSeconds(now, CLOCK_TOLERANCE_SECONDS),
    );
    if (!fix || !isAtPickup(fix, trip.pickup)) throw new Refusal(tripRefusals.too_far_from_pickup);

    await recordArrival(tx, trip, { userId: driver.id, at });
  });
}
