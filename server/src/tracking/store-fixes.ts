import { cabsChanged } from '../drivers/drivers.ts';
import type { Tx } from '../platform/transaction.ts';
import { lockCabs, writeBatch, type Upload } from './batch-queries.ts';
import { advanceCab, cabsMoved, seenSince, type CabState, type MovedCab } from './position.ts';

/** At up to 160 bytes each, as many as fit in one signal. */
const CABS_PER_SIGNAL = 45;

export interface StoredUpload {
  storedCount: number;
  seenAtMs: number | null;
}

function signalMoves(tx: Tx, previousCabs: CabState[], cabByDriverId: Map<string, CabState>): void {
  const seenSinceMs = seenSince(tx.clock.now()).getTime();
  const movedCabs: MovedCab[] = [];
  for (const previous of previousCabs) {
    const { driverId, marker, heading } = cabByDriverId.get(previous.driverId) ?? previous;
    if (!marker.fix || marker.fix === previous.marker.fix) continue;
    const { lat, lng, at } = marker.fix;
    movedCabs.push({ driverId, lat, lng, at: new Date(at).toISOString(), heading });
    if ((previous.seenAtMs ?? 0) < seenSinceMs) tx.signal(cabsChanged, {});
  }
  for (let start = 0; start < movedCabs.length; start += CABS_PER_SIGNAL) {
    tx.signal(cabsMoved, movedCabs.slice(start, start + CABS_PER_SIGNAL));
  }
}

/** Stores many drivers' uploads and moves their markers. Returns a result for each, in order. */
export async function storeFixes(tx: Tx, uploads: Upload[]): Promise<StoredUpload[]> {
  const previousCabs = await lockCabs(tx, [...new Set(uploads.map(({ driverId }) => driverId))]);

  const now = tx.clock.now();
  const cabByDriverId = new Map(previousCabs.map((cab) => [cab.driverId, cab]));
  for (const { driverId, fixes } of uploads) {
    const cab = cabByDriverId.get(driverId);
    if (cab) cabByDriverId.set(driverId, advanceCab(cab, fixes, now));
  }
  const newFixCounts = await writeBatch(tx, uploads, [...cabByDriverId.values()]);
  signalMoves(tx, previousCabs, cabByDriverId);

  return uploads.map(({ driverId }, index) => ({
    storedCount: newFixCounts[index] ?? 0,
    seenAtMs: cabByDriverId.get(driverId)?.seenAtMs ?? null,
  }));
}
