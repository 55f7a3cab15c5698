import {
  READ_TIMEOUT_MS,
  type DeviceLocation,
  type LocationPermission,
  type Reading,
  type ShiftListener,
} from '@resort-taxi/app/device/location/location.ts';
import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { afterDriving } from '../driving.ts';
import type { LocationControl, LocationMode } from './location-control.ts';

/** Brisk, so that a demo ride is short, yet slow enough for the meter to believe. */
const DEMO_KMH = 160;
const accessIn = {
  precise: 'precise',
  coarse: 'approximate',
  denied: 'denied',
  silent: 'precise',
} as const;

interface Whereabouts {
  mode: LocationMode;
  place: LatLng;
  ahead: LatLng[];
  speedMps: number;
}

export function createStandInLocation({
  start,
  storageKey,
}: {
  start: LatLng;
  /** In a browser, keeps the whereabouts over a reload. */
  storageKey?: string;
}): DeviceLocation & { control: LocationControl } {
  const saved = storageKey && globalThis.localStorage?.getItem(storageKey);
  let now: Whereabouts = saved
    ? (JSON.parse(saved) as Whereabouts)
    : { mode: 'precise', place: start, ahead: [], speedMps: 0 };
  const watchers = new Set<(reading: Reading) => void>();
  let shiftListener: ShiftListener | undefined;
  let shiftTimer: ReturnType<typeof setInterval> | undefined;
  let driveTimer: ReturnType<typeof setTimeout> | undefined;

  function reading(): Reading | null {
    if (now.mode === 'denied' || now.mode === 'silent') return null;
    return {
      lat: now.place.lat,
      lng: now.place.lng,
      accuracyM: now.mode === 'coarse' ? 1500 : 5,
      speedMps: now.ahead.length > 0 ? now.speedMps : 0,
      ageMs: 0,
    };
  }

  function report(ages = [0]): void {
    const current = reading();
    if (!current) return;
    watchers.forEach((watcher) => watcher(current));
    if (shiftTimer) void shiftListener?.(ages.map((ageMs) => ({ ...current, ageMs })));
  }

  function change(changes: Partial<Whereabouts>, ages?: number[]): void {
    now = { ...now, ...changes };
    if (storageKey) globalThis.localStorage?.setItem(storageKey, JSON.stringify(now));
    report(ages);
    clearTimeout(driveTimer);
    if (now.ahead.length > 0) {
      driveTimer = setTimeout(() => change(afterDriving(now.speedMps, now)), 1000);
    }
  }

  const permission = (): Promise<LocationPermission> =>
    Promise.resolve({ access: accessIn[now.mode], background: now.mode !== 'denied' });

  // Carries on a drive that a reload interrupted.
  change({});

  return {
    permission,
    request: permission,
    requestBackground: permission,
    read: () =>
      now.mode === 'silent'
        ? new Promise((resolve) => setTimeout(resolve, READ_TIMEOUT_MS, null))
        : Promise.resolve(reading()),
    watch(watcher) {
      watchers.add(watcher);
      const current = reading();
      if (current) watcher(current);
      return () => watchers.delete(watcher);
    },
    startShift() {
      shiftTimer ??= setInterval(() => report(), FIX_INTERVAL_SECONDS * 1000);
      report();
      return Promise.resolve();
    },
    stopShift() {
      clearInterval(shiftTimer);
      shiftTimer = undefined;
      return Promise.resolve();
    },
    onShiftReadings(listener) {
      shiftListener = listener;
    },
    control: {
      position: () => now.place,
      // It takes three fixes that agree for a leap to be believed.
      moveTo: (place) => change({ place, ahead: [] }, [2, 1, 0]),
      driveAlong: (ahead, kmh = DEMO_KMH) => change({ ahead, speedMps: kmh / 3.6 }),
      stop: () => change({ ahead: [] }),
      setMode: (mode) => change({ mode }),
    },
  };
}
