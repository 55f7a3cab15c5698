import { hailRefusals } from '@resort-taxi/domain/contract/hails.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { MAX_VOID_METRES } from '@resort-taxi/domain/hail.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';
import type { Tx } from '../platform/transaction.ts';
import { fixesBetween } from '../tracking/tracks.ts';
import { createStepRefusal, takeStep } from './change-trip.ts';
import type { TripRecord } from './trip-record.ts';

/** Cancels a locked street hail for its driver. The trip, its track and `reason` stay on record. */
export async function voidHail(tx: Tx, trip: TripRecord, reason?: string): Promise<void> {
  const { driverId, startedAt, endedAt } = trip;
  if (!driverId || !startedAt || endedAt) throw createStepRefusal(trip);
  const reading = readMeter(await fixesBetween(tx, driverId, startedAt, tx.clock.now()));
  if (reading && reading.metres > MAX_VOID_METRES)
    throw new Refusal(hailRefusals.hail_too_long_to_void);
  await takeStep(tx, trip, 'void', {
    userId: driverId,
    changes: { cancelledBy: 'driver', cancelReason: reason || null },
  });
}
