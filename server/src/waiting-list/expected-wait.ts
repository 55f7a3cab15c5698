import { estimateWaits } from '@resort-taxi/domain/dispatch/expected-waits.ts';
import { isInRetryGrace } from '@resort-taxi/domain/dispatch/waitlist.ts';
import { waitMinutes } from '@resort-taxi/domain/eta.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import type { Context } from '../platform/context.ts';
import type { TripRecord } from '../trips/trip-record.ts';
import { readQueueSnapshot } from './queue-snapshot.ts';

const CACHE_TTL_SECONDS = 15;

/** Seconds by booking id. Null for a queued booking that has no estimate. */
type QueueWaits = Map<string, number | null>;

/** One simulation estimates the whole queue, so all requests to a server share it. */
const cacheByServer = new WeakMap<Context, { expiresAt: Date; waits: Promise<QueueWaits> }>();

async function estimateQueueWaits(context: Context): Promise<QueueWaits> {
  const snapshot = await readQueueSnapshot(context);
  const waits = estimateWaits(snapshot);
  return new Map(snapshot.waiting.map(({ id }) => [id, waits.get(id) ?? null]));
}

/** Returns the cached estimate, unless it has expired or predates `bookingId` joining the queue. */
async function getQueueWaits(context: Context, bookingId: string): Promise<QueueWaits> {
  const now = context.clock.now();
  const cached = cacheByServer.get(context);
  if (cached && now < cached.expiresAt && (await cached.waits).has(bookingId)) return cached.waits;
  const waits = estimateQueueWaits(context);
  cacheByServer.set(context, { expiresAt: addSeconds(now, CACHE_TTL_SECONDS), waits });
  return waits;
}

/** Null if `trip` is not queued, or if no working cab is likely to take it. */
export async function readExpectedWaitMinutes(
  context: Context,
  { bookingId, status, endedAt }: Pick<TripRecord, 'bookingId' | 'status' | 'endedAt'>,
): Promise<number | null> {
  const canRejoin = status === 'no_driver' && isInRetryGrace(endedAt, context.clock.now());
  if (status !== 'requested' && !canRejoin) return null;
  const seconds = (await getQueueWaits(context, bookingId)).get(bookingId) ?? null;
  return seconds === null ? null : waitMinutes(seconds);
}
