import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import {
  READ_TIMEOUT_MS,
  type DeviceLocation,
  type LocationPermission,
  type Reading,
  type ShiftListener,
} from './location.ts';

// With no cached position allowed, every reading is of this moment.
const fresh: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

function toReading({ coords }: GeolocationPosition): Reading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    ageMs: 0,
  };
}

export function createDeviceLocation(): DeviceLocation {
  let shiftListener: ShiftListener | undefined;
  let shiftTimer: ReturnType<typeof setInterval> | undefined;
  /** After an answer that holds for one visit, Safari and Firefox go on reporting "prompt". */
  let answer: LocationPermission['access'] = 'unasked';

  async function permission(): Promise<LocationPermission> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    const access = { granted: 'precise', denied: 'denied', prompt: answer } as const;
    return { access: access[state], background: null };
  }

  function locate(): Promise<Reading | null> {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        (position) => {
          answer = 'precise';
          resolve(toReading(position));
        },
        (error) => {
          answer = error.code === error.PERMISSION_DENIED ? 'denied' : 'precise';
          resolve(null);
        },
        { ...fresh, timeout: READ_TIMEOUT_MS },
      );
    });
  }

  async function read(): Promise<Reading | null> {
    return (await permission()).access === 'precise' ? locate() : null;
  }

  async function report(): Promise<void> {
    const reading = await read();
    if (reading && shiftTimer) await shiftListener?.([reading]);
  }

  return {
    permission,
    async request() {
      if ((await permission()).access === 'unasked') await locate();
      return permission();
    },
    requestBackground: permission,
    read,
    watch(listener) {
      const id = navigator.geolocation.watchPosition(
        (position) => listener(toReading(position)),
        null,
        fresh,
      );
      return () => navigator.geolocation.clearWatch(id);
    },
    startShift() {
      // A watch would say nothing while the cab is parked.
      shiftTimer ??= setInterval(() => void report(), FIX_INTERVAL_SECONDS * 1000);
      void report();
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
  };
}
