import { isAtPickup } from '@resort-taxi/domain/trip.ts';
import { resolveAttention } from '../../attention/attention.ts';
import type { Context } from '../../platform/context.ts';
import { inTransaction, type Tx } from '../../platform/transaction.ts';
import { lastGoodFix } from '../../tracking/tracks.ts';
import { checkBoardingCode } from '../boarding-code.ts';
import { createStepRefusal, takeStep } from '../change-trip.ts';
import { lockTrip, type TripRecord, type Viewer } from '../trip-record.ts';
import { getStepTime, reportRefusedTap, requireOwnTrip, type Tap } from './tap.ts';

/**
 * An offline Start with a mistyped boarding code is refused once it reaches the server. If the cab
 * has left the pick-up by the time the code is corrected, the meter counts from that first tap.
 */
async function findStartTime(tx: Tx, driver: Viewer, trip: TripRecord, tap: Tap): Promise<Date> {
  const tappedAt = getStepTime(trip, tap, tx.clock.now());
  const refusedStart = await tx.db
    .selectFrom('tripEvents')
    .select('at')
    .where('tripId', '=', trip.id)
    .where('kind', '=', 'start_refused')
    .where('at', '>=', trip.arrivedAt)
    .executeTakeFirst();
  if (!refusedStart) return tappedAt;
  const fix = await lastGoodFix(tx, driver.id, tappedAt);
  return fix && !isAtPickup(fix, trip.pickup) ? refusedStart.at : tappedAt;
}

export async function startTrip(
  context: Context,
  driver: Viewer,
  tripId: string,
  tap: Tap & { boardingCode?: string; offline?: boolean },
): Promise<void> {
  const refusal = await inTransaction(context, async (tx) => {
    const trip = requireOwnTrip(driver, await lockTrip(tx, tripId));
    if (trip.startedAt) return null;

    const startRefusal =
      trip.status === 'arrived'
        ? await checkBoardingCode(tx, trip, tap.boardingCode)
        : createStepRefusal(trip);
    if (startRefusal) {
      const isWaitingForCodeCheck = trip.boardingCode !== null && !tap.offline;
      if (!isWaitingForCodeCheck) await reportRefusedTap(tx, trip, 'start_refused', tap);
      return startRefusal;
    }

    const at = await findStartTime(tx, driver, trip, tap);
    await takeStep(tx, trip, 'start', { userId: driver.id, at, changes: { startedAt: at } });
    await resolveAttention(tx, 'unbilled_ride', trip.id);
    return null;
  });
  // Thrown after the commit, so that the failed attempt stays on record.
  if (refusal) throw refusal;
}
