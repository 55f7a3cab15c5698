import { cabsChanged } from '../drivers/drivers.ts';
import type { Scope } from '../platform/context.ts';
import { encodeSignal } from '../platform/signals.ts';
import { isDeadlock } from '../platform/transaction.ts';
import { commitBatch, readCabs, type Upload, type VersionedCab } from './batch-queries.ts';
import { advanceCab, cabsMoved, seenSince, type CabState, type MovedCab } from './position.ts';

/** At up to 160 bytes each, as many as fit in one signal. */
const CABS_PER_SIGNAL = 45;

export interface StoredUpload {
  storedCount: number;
  seenAtMs: number | null;
}

/** Returns a result for each upload, in order. Calls must not overlap. */
export type StoreFixes = (uploads: Upload[]) => Promise<StoredUpload[]>;

interface CabChange extends VersionedCab {
  previous: CabState;
}

function encodeMoves(changes: CabChange[], now: Date): string[] {
  const seenSinceMs = seenSince(now).getTime();
  const movedCabs: MovedCab[] = [];
  let hasReappearedCab = false;
  for (const { cab, previous } of changes) {
    const { driverId, marker, heading } = cab;
    if (!marker.fix || marker.fix === previous.marker.fix) continue;
    const { lat, lng, at } = marker.fix;
    movedCabs.push({ driverId, lat, lng, at: new Date(at).toISOString(), heading });
    hasReappearedCab ||= (previous.seenAtMs ?? 0) < seenSinceMs;
  }

  const signals = hasReappearedCab ? [encodeSignal(cabsChanged, {})] : [];
  for (let start = 0; start < movedCabs.length; start += CABS_PER_SIGNAL) {
    signals.push(encodeSignal(cabsMoved, movedCabs.slice(start, start + CABS_PER_SIGNAL)));
  }
  return signals;
}

/**
 * Stores many drivers' uploads and moves their markers. The cabs' rows are cached, and a commit
 * that finds one changed by another process is repeated from the current rows.
 */
export function createFixStore(scope: Scope): StoreFixes {
  const cache = new Map<string, VersionedCab>();

  async function loadMissingCabs(uploads: Upload[]): Promise<void> {
    const missingIds = uploads.map(({ driverId }) => driverId).filter((id) => !cache.has(id));
    if (missingIds.length === 0) return;
    for (const entry of await readCabs(scope, [...new Set(missingIds)])) {
      cache.set(entry.cab.driverId, entry);
    }
  }

  function computeChanges(uploads: Upload[], now: Date): CabChange[] {
    const changeByDriverId = new Map<string, CabChange>();
    for (const { driverId, fixes } of uploads) {
      const { cab: previous, version } = cache.get(driverId) as VersionedCab;
      const cab = advanceCab(changeByDriverId.get(driverId)?.cab ?? previous, fixes, now);
      changeByDriverId.set(driverId, { cab, previous, version });
    }
    return [...changeByDriverId.values()];
  }

  return async function storeFixes(uploads) {
    await loadMissingCabs(uploads);
    const now = scope.clock.now();
    const cabs = computeChanges(uploads, now);
    const signals = encodeMoves(cabs, now);
    const committed = await commitBatch(scope, { uploads, cabs, signals }).catch(
      (error: unknown) => {
        if (!isDeadlock(error)) throw error;
      },
    );
    // Either failure means that another transaction made progress, so the retries end.
    if (!committed) {
      for (const { driverId } of uploads) cache.delete(driverId);
      return storeFixes(uploads);
    }

    for (const { cab } of cabs) cache.set(cab.driverId, { cab, version: committed.version });
    const results = uploads.map(({ driverId }) => ({
      storedCount: 0,
      seenAtMs: cache.get(driverId)?.cab.seenAtMs ?? null,
    }));
    for (const index of committed.uploadIndexes) (results[index] as StoredUpload).storedCount++;
    return results;
  };
}
