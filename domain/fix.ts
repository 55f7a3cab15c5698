import type { LatLng } from './geo.ts';

/** One GPS reading. */
export interface Fix extends LatLng {
  /** Server time, in milliseconds since the epoch. */
  at: number;
  accuracyM?: number | null;
  speedMps?: number | null;
}

export const FIX_INTERVAL_SECONDS = 5;
/** A cab with no current fix for longer than this gets no offers. */
export const SEEN_SECONDS = 30;
/** How far ahead of the server a phone's idea of server time may be. */
export const CLOCK_TOLERANCE_SECONDS = 10;
