import { latLng } from '@resort-taxi/domain/contract/fields.ts';
import { uploadPositionsRoute, type UploadResult } from '@resort-taxi/domain/contract/tracking.ts';
import { FIX_INTERVAL_SECONDS, type Fix } from '@resort-taxi/domain/fix.ts';
import { advanceMarker, emptyMarker, type Marker } from '@resort-taxi/domain/meter/marker.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { awaitReading, type DeviceLocation, type Reading } from '../../device/location/location.ts';
import type { Sync } from '../../sync/create-sync.ts';
import { isWriteOf } from '../../sync/outbox/write-queue.ts';
import type { Job } from './job.ts';

/** A tap waits no longer than this for a fix of its own. */
const TAP_READING_TIMEOUT_MS = 1000;
const MAX_RECENT_FIXES = 10;

export interface FixState {
  /** Where the cab is, by the same filter as the server's. */
  marker: Marker;
  /** The latest fixes, plausible or not, oldest first. */
  recentFixes: Fix[];
  /** When the phone last had a reading, good or bad. */
  readAt: number;
  /** When the server last had a current, plausible fix. */
  seenAt: number;
}

/** Stamps the phone's readings with server time and hands them to the outbox and the meter. */
export interface FixSender {
  state: StoreApi<FixState>;
  /** Resolves once they are on the device and one upload has been tried. */
  send(readings: Reading[]): Promise<void>;
  /** Queues a fix for a tap, if the phone has a current reading, and returns the tap's time. */
  markTap(): Promise<Date>;
}

export function createFixSender(sync: Sync, location: DeviceLocation, job: Job): FixSender {
  const { clock, outbox } = sync;
  const state = createStore<FixState>(() => ({
    marker: emptyMarker,
    recentFixes: [],
    readAt: 0,
    seenAt: 0,
  }));

  async function queueFixes(readings: Reading[], now: number): Promise<void> {
    const fixes = readings
      .filter((reading) => latLng.safeParse(reading).success)
      .map(({ ageMs, ...reading }): Fix => ({ ...reading, at: Math.round(now - ageMs) }));
    state.setState(({ marker, recentFixes, readAt }) => ({
      marker: fixes.reduce(advanceMarker, marker),
      recentFixes: [...recentFixes, ...fixes].slice(-MAX_RECENT_FIXES),
      readAt: fixes.at(-1)?.at ?? readAt,
    }));
    await Promise.all([
      outbox.addFixes(fixes.map((fix) => ({ ...fix, at: new Date(fix.at).toISOString() }))),
      job.record(fixes),
    ]);
  }

  outbox.onSent((write, response) => {
    if (!isWriteOf(uploadPositionsRoute, write)) return;
    const { seenAt } = response as UploadResult;
    if (seenAt) state.setState({ seenAt: Date.parse(seenAt) });
  });

  return {
    state,
    async send(readings) {
      await queueFixes(readings, clock.now());
      // Between deliveries a phone may freeze the app, so the upload has to happen now.
      await outbox.flush();
    },
    async markTap() {
      const reading = await awaitReading(TAP_READING_TIMEOUT_MS, location.read());
      const now = clock.now();
      // Stamped a moment before Start, it would fall outside the meter.
      if (reading && reading.ageMs < FIX_INTERVAL_SECONDS * 1000) {
        await queueFixes([{ ...reading, ageMs: 0 }], now);
      }
      return new Date(now);
    },
  };
}
