import {
  READ_TIMEOUT_MS,
  type DeviceLocation,
  type LocationPermission,
  type Reading,
  type ShiftListener,
} from '@resort-taxi/app/device/location/location.ts';
import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { advanceAlongPath } from '../driving.ts';
import type { LocationControl, LocationMode } from './location-control.ts';

/** Fast enough for a short demo ride, and below the speed that the meter rejects. */
const DEMO_KMH = 160;
const accessByMode = {
  precise: 'precise',
  coarse: 'approximate',
  denied: 'denied',
  silent: 'precise',
} as const;

interface LocationState {
  mode: LocationMode;
  position: LatLng;
  remainingPath: LatLng[];
  speedMps: number;
}

export function createStandInLocation({
  start,
  storageKey,
}: {
  start: LatLng;
  /** In a browser, the localStorage key that persists the state across reloads. */
  storageKey?: string;
}): DeviceLocation & { control: LocationControl } {
  const saved = storageKey && globalThis.localStorage?.getItem(storageKey);
  let state: LocationState = saved
    ? (JSON.parse(saved) as LocationState)
    : { mode: 'precise', position: start, remainingPath: [], speedMps: 0 };
  const watchers = new Set<(reading: Reading) => void>();
  let shiftListener: ShiftListener | undefined;
  let shiftTimer: ReturnType<typeof setInterval> | undefined;
  let driveTimer: ReturnType<typeof setTimeout> | undefined;

  function getReading(): Reading | null {
    if (state.mode === 'denied' || state.mode === 'silent') return null;
    return {
      lat: state.position.lat,
      lng: state.position.lng,
      accuracyM: state.mode === 'coarse' ? 1500 : 5,
      speedMps: state.remainingPath.length > 0 ? state.speedMps : 0,
      ageMs: 0,
    };
  }

  function emitReadings(agesMs = [0]): void {
    const current = getReading();
    if (!current) return;
    watchers.forEach((watcher) => watcher(current));
    if (shiftTimer) void shiftListener?.(agesMs.map((ageMs) => ({ ...current, ageMs })));
  }

  function updateState(changes: Partial<LocationState>, agesMs?: number[]): void {
    state = { ...state, ...changes };
    if (storageKey) globalThis.localStorage?.setItem(storageKey, JSON.stringify(state));
    emitReadings(agesMs);
    clearTimeout(driveTimer);
    if (state.remainingPath.length > 0) {
      driveTimer = setTimeout(() => updateState(advanceAlongPath(state, state.speedMps)), 1000);
    }
  }

  const permission = (): Promise<LocationPermission> =>
    Promise.resolve({ access: accessByMode[state.mode], background: state.mode !== 'denied' });

  // Resumes a drive that a reload interrupted.
  updateState({});

  return {
    permission,
    request: permission,
    requestBackground: permission,
    read: () =>
      state.mode === 'silent'
        ? new Promise((resolve) => setTimeout(resolve, READ_TIMEOUT_MS, null))
        : Promise.resolve(getReading()),
    watch(watcher) {
      watchers.add(watcher);
      const current = getReading();
      if (current) watcher(current);
      return () => watchers.delete(watcher);
    },
    startShift() {
      shiftTimer ??= setInterval(() => emitReadings(), FIX_INTERVAL_SECONDS * 1000);
      emitReadings();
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
      getPosition: () => state.position,
      // The server accepts a position jump only after three consistent fixes.
      moveTo: (position) => updateState({ position, remainingPath: [] }, [2, 1, 0]),
      driveAlong: (remainingPath, kmh = DEMO_KMH) =>
        updateState({ remainingPath, speedMps: kmh / 3.6 }),
      stop: () => updateState({ remainingPath: [] }),
      setMode: (mode) => updateState({ mode }),
    },
  };
}
