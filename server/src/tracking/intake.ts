import { pointSchema, type UploadResult } from '@resort-taxi/domain/contract/tracking.ts';
import { CLOCK_TOLERANCE_SECONDS, type Fix } from '@resort-taxi/domain/fix.ts';
import { coalesced } from '../platform/coalesced.ts';
import type { Context } from '../platform/context.ts';
import { rates } from '../platform/limits.ts';
import { createRateLimit } from '../platform/rate-limit.ts';
import { inTransaction } from '../platform/transaction.ts';
import type { Upload } from './batch-queries.ts';
import { storeFixes, type StoredUpload } from './store-fixes.ts';

// Every step that a fix passes:
// 1. parseFix drops a point that is off the globe or from the future.
// 2. The upload is queued behind the commit in progress, and shares the next one with other uploads.
// 3. storeFixes inserts it once, and moves the cab's marker if it is the newest plausible fix.
// 4. After the commit the upload is acknowledged, and `cabsMoved` carries the position to watchers.

/** Concurrent commits, so that PostgreSQL stores one batch while this process delivers another. */
const SHARD_COUNT = 2;

type CommitUpload = (upload: Upload) => Promise<StoredUpload>;

export type IngestPoints = (driverId: string, points: unknown[]) => Promise<UploadResult>;

function parseFix(candidate: unknown, maxTimeMs: number): Fix | null {
  const point = pointSchema.safeParse(candidate).data;
  if (!point) return null;
  const { lat, lng, accuracyM, speedMps } = point;
  const at = Date.parse(point.at);
  return at > 0 && at <= maxTimeMs ? { lat, lng, at, accuracyM, speedMps } : null;
}

function createGroupCommit(context: Context): CommitUpload {
  const queue: Upload[] = [];
  const commitQueue = coalesced(() => {
    const uploads = queue.splice(0);
    return inTransaction(context, (tx) => storeFixes(tx, uploads));
  });

  return async (upload) => {
    const uploadIndex = queue.length;
    queue.push(upload);
    const results = await commitQueue();
    return results[uploadIndex] as StoredUpload;
  };
}

export function createIntake(context: Context): IngestPoints {
  const shards: CommitUpload[] = [];
  const limitFixes = createRateLimit(context.clock, rates.fixes);

  return async (driverId, points) => {
    // A driver always maps to the same shard, which keeps its uploads in order.
    const shardIndex = Number.parseInt(driverId.slice(0, 2), 16) % SHARD_COUNT;
    const commitUpload = (shards[shardIndex] ??= createGroupCommit(context));
    const maxTimeMs = context.clock.now().getTime() + CLOCK_TOLERANCE_SECONDS * 1000;
    const fixes = points
      .map((point) => parseFix(point, maxTimeMs))
      .filter((fix) => fix !== null)
      .toSorted((a, b) => a.at - b.at);
    limitFixes(driverId, fixes.length);
    const { storedCount, seenAtMs } = await commitUpload({ driverId, fixes });
    return {
      stored: storedCount,
      rejected: points.length - fixes.length,
      seenAt: seenAtMs === null ? null : new Date(seenAtMs).toISOString(),
      now: context.clock.now().toISOString(),
    };
  };
}
