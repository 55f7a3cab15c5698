import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import {
  awaitReading,
  READ_TIMEOUT_MS,
  type DeviceLocation,
  type LocationPermission,
  type Reading,
  type ShiftListener,
} from './location.ts';
import { createReadingAges } from './reading-ages.ts';

const SHIFT_TASK = 'shift-location';
const INTERVAL_MS = FIX_INTERVAL_SECONDS * 1000;
/** Locations come a little early or late. */
const SLACK_MS = 750;

const shiftOptions: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: INTERVAL_MS,
  // Left to their defaults, these two silence a parked cab: the first on Android, the second on iOS.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

async function permission(): Promise<LocationPermission> {
  const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) {
    const isUnasked = status === Location.PermissionStatus.UNDETERMINED;
    return { access: isUnasked ? 'unasked' : 'denied', background: false };
  }
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  const background = await Location.getBackgroundPermissionsAsync();
  return { access: isApproximate ? 'approximate' : 'precise', background: background.granted };
}

function toReading({ coords }: Location.LocationObject, ageMs = 0): Reading {
  // iOS gives a negative value for one that it does not know.
  const known = (value: number | null): number | null =>
    value !== null && value >= 0 ? value : null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: known(coords.accuracy),
    speedMps: known(coords.speed),
    ageMs,
  };
}

/** Call this as the entry loads: the system unregisters a task that fires before it is defined. */
export function createDeviceLocation(): DeviceLocation {
  const agesOf = createReadingAges(() => Date.now());
  let shiftListener: ShiftListener | undefined;
  let newest: { reading: Reading; takenAt: number } | undefined;
  let lastReportedAt = -Infinity;
  let taskRanAt = -Infinity;
  let watchdog: ReturnType<typeof setInterval> | undefined;

  function toReadings(locations: Location.LocationObject[]): Reading[] {
    const ages = agesOf(locations.map(({ timestamp }) => timestamp));
    return locations.map((location, index) => toReading(location, ages[index]));
  }

  /** iOS ignores `timeInterval` and delivers about once a second. */
  async function reportPaced(readings: Reading[]): Promise<void> {
    const due: Reading[] = [];
    for (const reading of readings) {
      newest = { reading, takenAt: performance.now() - reading.ageMs };
      if (newest.takenAt - lastReportedAt < INTERVAL_MS - SLACK_MS) continue;
      lastReportedAt = newest.takenAt;
      due.push(reading);
    }
    if (due.length > 0) await shiftListener?.(due);
  }

  async function read(): Promise<Reading | null> {
    // iOS can spend ten seconds on a single request, even while a shift's locations stream in.
    const ageMs = newest ? performance.now() - newest.takenAt : Infinity;
    if (newest && ageMs < 2 * SLACK_MS) return { ...newest.reading, ageMs };

    const reading = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(
      (location) => toReadings([location])[0] ?? null,
      () => null,
    );
    return awaitReading(READ_TIMEOUT_MS, reading);
  }

  /**
   * iOS promises no rate for a phone at rest, and Android's task drops every location once the
   * clock has been set back. Asking outright gets a real reading in both cases.
   */
  async function pollIfTaskIsIdle(): Promise<void> {
    if (performance.now() - taskRanAt < INTERVAL_MS + SLACK_MS) return;
    const reading = await read();
    if (reading && watchdog) await reportPaced([reading]);
  }

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    SHIFT_TASK,
    async ({ data, error }) => {
      if (error) return;
      taskRanAt = performance.now();
      await reportPaced(toReadings(data.locations));
    },
  );

  return {
    permission,
    request: () => Location.requestForegroundPermissionsAsync().then(permission),
    requestBackground: () => Location.requestBackgroundPermissionsAsync().then(permission),
    read,
    watch(listener) {
      const watching = Location.watchPositionAsync(
        { accuracy: Location.Accuracy.High, timeInterval: INTERVAL_MS, distanceInterval: 5 },
        (location) => toReadings([location]).forEach((reading) => listener(reading)),
      ).catch(() => null);
      return () => void watching.then((subscription) => subscription?.remove());
    },
    async startShift({ title, body }) {
      watchdog ??= setInterval(() => void pollIfTaskIsIdle(), INTERVAL_MS);
      await Location.startLocationUpdatesAsync(SHIFT_TASK, {
        ...shiftOptions,
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
    },
    async stopShift() {
      clearInterval(watchdog);
      watchdog = undefined;
      if (await Location.hasStartedLocationUpdatesAsync(SHIFT_TASK)) {
        await Location.stopLocationUpdatesAsync(SHIFT_TASK);
      }
    },
    onShiftReadings(listener) {
      shiftListener = listener;
    },
  };
}
