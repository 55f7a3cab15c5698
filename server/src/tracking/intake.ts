import { pointSchema, type UploadResult } from '@resort-taxi/domain/contract/tracking.ts';
import { CLOCK_TOLERANCE_SECONDS, type Fix } from '@resort-taxi/domain/fix.ts';
import { coalesced } from '../platform/coalesced.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { storeFixes, type StoredUpload, type Upload } from './store-fixes.ts';

// Every step that a fix passes:
// 1. validFixes leaves out what is off the globe or from the future.
// 2. It waits here for the commit under way, and shares the next with all that came meanwhile.
// 3. storeFixes keeps it once, and moves the cab's marker if it is the newest plausible one.
// 4. After the commit the phone is answered, and `cabsMoved` takes the position to those watching.

interface WaitingUpload extends Upload {
  resolve(result: StoredUpload): void;
  reject(error: unknown): void;
}

export type TakePoints = (driverId: string, points: unknown[]) => Promise<UploadResult>;

function validFixes(points: unknown[], now: Date): Fix[] {
  const latest = now.getTime() + CLOCK_TOLERANCE_SECONDS * 1000;
  return points.flatMap((candidate) => {
    const point = pointSchema.safeParse(candidate).data;
    const fix = point && { ...point, at: Date.parse(point.at) };
    return fix && fix.at > 0 && fix.at <= latest ? [fix] : [];
  });
}

export function createIntake(context: Context): TakePoints {
  const waiting: WaitingUpload[] = [];

  const commit = coalesced(async () => {
    const uploads = waiting.splice(0);
    try {
      const results = await inTransaction(context, (tx) => storeFixes(tx, uploads));
      for (const [upload, result] of results) upload.resolve(result);
    } catch (error) {
      for (const upload of uploads) upload.reject(error);
    }
  });

  return async (driverId, points) => {
    const fixes = validFixes(points, context.clock.now());
    const { stored, seenAt } = await new Promise<StoredUpload>((resolve, reject) => {
      waiting.push({ driverId, fixes, resolve, reject });
      void commit();
    });
    return {
      stored,
      rejected: points.length - fixes.length,
      seenAt: seenAt?.toISOString() ?? null,
      now: context.clock.now().toISOString(),
    };
  };
}
