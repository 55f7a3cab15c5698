import type { RouteInput } from '@resort-taxi/domain/contract/route.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { Fix } from '@resort-taxi/domain/fix.ts';
import type { Sync } from '../../sync/create-sync.ts';
import { isWriteOf } from '../../sync/outbox/write-queue.ts';
import { readTripMeter } from '../trip/phone-meter.ts';

/** The input of the pending End `writeId`, unless the phone already shows its own fare. */
function findAwaitedEnd(
  { outbox }: Sync,
  writeId: string,
): RouteInput<typeof tripRoutes.end> | undefined {
  const ends = outbox.state.getState().pending.filter((write) => isWriteOf(tripRoutes.end, write));
  return ends.find(({ id, input }) => id === writeId && !input.body.offline)?.input;
}

/**
 * Adds the road across the track's gaps to the pending End `writeId`. If End's reply is then lost,
 * the fare that the phone shows to collect still equals the receipt.
 */
export async function addGapDistance(
  sync: Sync,
  writeId: string,
  trip: Trip,
  fixes: Fix[],
): Promise<void> {
  const end = findAwaitedEnd(sync, writeId);
  if (!end || trip.paymentMethod !== 'driver' || !readTripMeter(trip, fixes)?.gaps.length) return;
  const { extraRoadMetres } = await sync.api
    .call(tripRoutes.measureGaps, { params: end.params, body: { at: end.body.at } })
    .catch(() => ({ extraRoadMetres: 0 }));
  if (findAwaitedEnd(sync, writeId))
    await sync.outbox.amend(writeId, { body: { ...end.body, extraRoadMetres } });
}
