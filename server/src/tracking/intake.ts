import { pointSchema, type UploadResult } from '@resort-taxi/domain/contract/tracking.ts';
import { CLOCK_TOLERANCE_SECONDS, type Fix } from '@resort-taxi/domain/fix.ts';
import { z } from 'zod';
import { coalesced } from '../platform/coalesced.ts';
import type { Context } from '../platform/context.ts';
import { rates } from '../platform/limits.ts';
import { createRateLimit } from '../platform/rate-limit.ts';
import type { Upload } from './batch-queries.ts';
import { createFixStore, type StoredUpload } from './store-fixes.ts';

// Every step that a fix passes:
// 1. parseFix drops a point that is off the globe or from the future.
// 2. The upload is queued behind the commit in progress, and shares the next one with other uploads.
// 3. storeFixes inserts it once, and moves the cab's marker if it is the newest plausible fix.
// 4. After the commit the upload is acknowledged, and `cabsMoved` carries the position to watchers.

/** Concurrent commits, so that PostgreSQL stores one batch while this process delivers another. */
const SHARD_COUNT = 2;

type CommitUpload = (upload: Upload, rejectedCount: number) => Promise<UploadResult>;

export type IngestPoints = (driverId: string, points: unknown[]) => Promise<UploadResult>;

const compiledPointSchema = z.compile(pointSchema);

function parseFix(candidate: unknown, maxTimeMs: number): Fix | null {
  const point = compiledPointSchema.safeParse(candidate).data;
  if (!point) return null;
  const { lat, lng, accuracyM, speedMps } = point;
  const at = Date.parse(point.at);
  return at > 0 && at <= maxTimeMs ? { lat, lng, at, accuracyM, speedMps } : null;
}

function createGroupCommit(context: Context): CommitUpload {
  const queue: Upload[] = [];
  const storeFixes = createFixStore(context);
  const commitQueue = coalesced(async () => ({
    results: await storeFixes(queue.splice(0)),
    now: context.clock.now().toISOString(),
  }));

  return async (upload, rejectedCount) => {
    const uploadIndex = queue.length;
    queue.push(upload);
    const { results, now } = await commitQueue();
    const { storedCount, seenAtMs } = results[uploadIndex] as StoredUpload;
    const seenAt = seenAtMs === null ? null : new Date(seenAtMs).toISOString();
    return { stored: storedCount, rejected: rejectedCount, seenAt, now };
  };
}

export function createIntake(context: Context): IngestPoints {
  const shards: CommitUpload[] = [];
  const limitFixes = createRateLimit(context.clock, rates.fixes);

  return (driverId, points) => {
    // A driver always maps to the same shard, which keeps its uploads in order.
    const shardIndex = Number.parseInt(driverId.slice(0, 2), 16) % SHARD_COUNT;
    const commitUpload = (shards[shardIndex] ??= createGroupCommit(context));
    const maxTimeMs = context.clock.now().getTime() + CLOCK_TOLERANCE_SECONDS * 1000;
    const fixes = points
      .map((point) => parseFix(point, maxTimeMs))
      .filter((fix) => fix !== null)
      .sort((a, b) => a.at - b.at);
    limitFixes(driverId, fixes.length);
    return commitUpload({ driverId, fixes }, points.length - fixes.length);
  };
}
