import type { LatLng } from '@resort-taxi/domain/geo.ts';

export interface Reading extends LatLng {
  accuracyM: number | null;
  speedMps: number | null;
  /** How long before its delivery it was taken. An age stays true when the phone's clock is wrong. */
  ageMs: number;
}

export interface LocationPermission {
  access: 'unasked' | 'denied' | 'approximate' | 'precise';
  /** Whether readings go on behind other apps. Null where that cannot be had, as in a browser. */
  background: boolean | null;
}

/** What Android shows for as long as a shift is tracked. */
export interface ShiftNotice {
  title: string;
  body: string;
}

/** Gets readings oldest first. The phone keeps the app awake until the promise settles. */
export type ShiftListener = (readings: Reading[]) => Promise<void>;

export interface DeviceLocation {
  /** Never prompts. */
  permission(): Promise<LocationPermission>;
  /** Prompts if the system still allows it. */
  request(): Promise<LocationPermission>;
  requestBackground(): Promise<LocationPermission>;
  /** Where the phone is now. Null without permission, or when no reading comes within seconds. */
  read(): Promise<Reading | null>;
  /** Follows the phone while the app is on screen. Needs permission; returns the way to stop. */
  watch(listener: (reading: Reading) => void): () => void;
  /** Reports every five seconds, parked or moving, until stopped. Starting twice is harmless. */
  startShift(notice: ShiftNotice): Promise<void>;
  stopShift(): Promise<void>;
  /** Attach as the entry loads: a shift's readings can wake the app with no screen. */
  onShiftReadings(listener: ShiftListener): void;
}

export function isGranted({ access }: LocationPermission): boolean {
  return access === 'approximate' || access === 'precise';
}

export const READ_TIMEOUT_MS = 10_000;

/** Resolves to `reading`, or to null after `timeoutMs`. */
export async function awaitReading(
  timeoutMs: number,
  reading: Promise<Reading | null>,
): Promise<Reading | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(resolve, timeoutMs, null);
  });
  return Promise.race([reading, timeout]).finally(() => clearTimeout(timer));
}
