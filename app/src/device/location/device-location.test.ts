import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDeviceLocation } from './device-location';

vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-location', () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: vi.fn(),
  getBackgroundPermissionsAsync: vi.fn(async () => ({ granted: false })),
  getCurrentPositionAsync: vi.fn(() => new Promise(() => {})),
  startLocationUpdatesAsync: vi.fn(),
  hasStartedLocationUpdatesAsync: vi.fn(async () => true),
  stopLocationUpdatesAsync: vi.fn(),
}));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().resetAllMocks());

const createLocation = (timestamp) => ({
  timestamp,
  coords: { latitude: 50.1, longitude: -122.95, accuracy: 5, speed: -1 },
});

async function startShift() {
  const location = createDeviceLocation();
  const readings = [];
  location.onShiftReadings(async (batch) => void readings.push(...batch));
  await location.startShift({ title: 'On shift', body: 'Tracking' });
  const task = vi.mocked(TaskManager.defineTask).mock.lastCall[1];
  const runTask = (...timestamps) => task({ data: { locations: timestamps.map(createLocation) } });
  return { location, readings, runTask };
}

test('a shift overrides the defaults that stop updates from a parked cab', async () => {
  await startShift();
  expect(vi.mocked(Location.startLocationUpdatesAsync).mock.lastCall[1]).toMatchObject({
    timeInterval: 5000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'On shift' },
  });
});

test('a location every second is reported every five, and answers a read at once', async () => {
  const { location, readings, runTask } = await startShift();
  for (let second = 0; second < 59; second++) {
    await runTask(Date.now());
    await vi.advanceTimersByTimeAsync(1000);
  }
  expect(readings).toHaveLength(12);
  expect(await location.read()).toMatchObject({ ageMs: 1000, speedMps: null });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a deferred batch keeps its spacing', async () => {
  const { readings, runTask } = await startShift();
  await runTask(Date.now() - 10_000, Date.now() - 5000, Date.now());
  expect(readings.map(({ ageMs }) => ageMs)).toEqual([10_000, 5000, 0]);
});

test('an idle task is replaced by polling every five seconds, until the shift ends', async () => {
  vi.mocked(Location.getCurrentPositionAsync).mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1200));
    return createLocation(Date.now());
  });
  const { location, readings } = await startShift();
  await vi.advanceTimersByTimeAsync(62_000);
  await location.stopShift();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(readings).toHaveLength(12);
});

test('a cached location is reported once, with its age', async () => {
  vi.mocked(Location.getCurrentPositionAsync).mockResolvedValue(createLocation(Date.now()));
  const { readings } = await startShift();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(readings).toMatchObject([{ ageMs: 5000 }]);
});

test('a read times out with null', async () => {
  const reading = createDeviceLocation().read();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await reading).toBeNull();
});

test.each([
  ['unasked', { status: 'undetermined' }],
  ['denied', { status: 'denied' }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['precise', { granted: true, android: { accuracy: 'fine' } }],
])('access is %s for %o', async (access, answer) => {
  vi.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(answer);
  expect(await createDeviceLocation().permission()).toEqual({ access, background: false });
});
