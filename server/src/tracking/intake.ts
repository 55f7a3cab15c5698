import { pointSchema, type UploadResult } from '@resort-taxi/domain/contract/tracking.ts';
import { CLOCK_TOLERANCE_SECONDS, type Fix } from '@resort-taxi/domain/fix.ts';
import { coalesced } from '../platform/coalesced.ts';
import type { Context } from '../platform/context.ts';
import { rates } from '../platform/limits.ts';
import { createRateLimit } from '../platform/rate-limit.ts';
import { inTransaction } from '../platform/transaction.ts';
import { storeFixes, type StoredUpload, type Upload } from './store-fixes.ts';

// Every step that a fix passes:
// 1. parseFixes drops points that are off the globe or from the future.
// 2. The upload is queued behind the commit in progress, and shares the next one with other uploads.
// 3. storeFixes inserts it once, and moves the cab's marker if it is the newest plausible fix.
// 4. After the commit the upload is acknowledged, and `cabsMoved` carries the position to watchers.

/** Concurrent commits, so that PostgreSQL stores one batch while this process delivers another. */
const SHARD_COUNT = 4;

interface QueuedUpload extends Upload {
  resolve(result: StoredUpload): void;
  reject(error: unknown): void;
}

type CommitUpload = (upload: Upload) => Promise<StoredUpload>;

export type IngestPoints = (driverId: string, points: unknown[]) => Promise<UploadResult>;

function parseFixes(points: unknown[], now: Date): Fix[] {
  const latestMs = now.getTime() + CLOCK_TOLERANCE_SECONDS * 1000;
  const fixes: Fix[] = [];
  for (const candidate of points) {
    const point = pointSchema.safeParse(candidate).data;
    if (!point) continue;
    const { lat, lng, accuracyM, speedMps } = point;
    const at = Date.parse(point.at);
    if (at > 0 && at <= latestMs) fixes.push({ lat, lng, at, accuracyM, speedMps });
  }
  return fixes;
}

function createGroupCommit(context: Context): CommitUpload {
  const queue: QueuedUpload[] = [];

  const commitQueue = coalesced(async () => {
    const uploads = queue.splice(0);
    try {
      const results = await inTransaction(context, (tx) => storeFixes(tx, uploads));
      for (const [upload, result] of results) upload.resolve(result);
    } catch (error) {
      for (const upload of uploads) upload.reject(error);
    }
  });

  return ({ driverId, fixes }) =>
    new Promise((resolve, reject) => {
      queue.push({ driverId, fixes, resolve, reject });
      void commitQueue();
    });
}

export function createIntake(context: Context): IngestPoints {
  const shards: CommitUpload[] = [];
  const limitFixes = createRateLimit(context.clock, rates.fixes);

  return async (driverId, points) => {
    // A driver always maps to the same shard, which keeps its uploads in order.
    const shardIndex = Number.parseInt(driverId.slice(0, 2), 16) % SHARD_COUNT;
    const commitUpload = (shards[shardIndex] ??= createGroupCommit(context));
    const fixes = parseFixes(points, context.clock.now());
    limitFixes(driverId, fixes.length);
    const { stored, seenAt } = await commitUpload({ driverId, fixes });
    return {
      stored,
      rejected: points.length - fixes.length,
      seenAt: seenAt?.toISOString() ?? null,
      now: context.clock.now().toISOString(),
    };
  };
}
