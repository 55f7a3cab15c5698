import { whyUnseen } from '@resort-taxi/app/driver/shift/why-unseen.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, basePoint } from '../support/rides.ts';
import { BASE_RECEIPT, readReceipt, startBaseTrip } from './connected-phone.ts';

const HOUR_MS = 3_600_000;

async function endTrip(ride) {
  await ride.cab.shift.steps.end();
  await ride.cab.sync.outbox.flush();
  return readReceipt(ride);
}

test.for([HOUR_MS, -HOUR_MS])(
  'a clock that is %d ms off bills ten minutes',
  async (clockErrorMs, { world }) => {
    const ride = await startBaseTrip(world, { clockErrorMs });
    await ride.cab.driveBaseTrip();
    expect(await endTrip(ride)).toMatchObject(BASE_RECEIPT);
  },
);

test.for([
  { jumpMs: HOUR_MS, isForeground: true },
  { jumpMs: HOUR_MS, isForeground: false },
  { jumpMs: -HOUR_MS, isForeground: false },
])(
  'a clock jump of $jumpMs ms in a dead zone bills ten minutes (foreground: $isForeground)',
  async ({ jumpMs, isForeground }, { world }) => {
    const ride = await startBaseTrip(world);
    const { cab } = ride;
    cab.foreground.setState(isForeground);
    cab.cutSignal();
    await cab.driveBaseTrip(1, 60);
    cab.timers.setClockBy(jumpMs);
    await cab.driveBaseTrip(61, 120);
    await cab.shift.steps.end();

    await cab.restoreSignal();

    expect(await readReceipt(ride)).toMatchObject(BASE_RECEIPT);
  },
);

test.for([HOUR_MS, -HOUR_MS])(
  'the cab stays visible after a clock jump of %d ms',
  async (jumpMs, { world }) => {
    const { cab, rider, trip } = await startBaseTrip(world);

    cab.timers.setClockBy(jumpMs);
    await cab.driveBaseTrip(1, 8);

    const { driver } = await rider.call(tripRoutes.get, about(trip));
    expect(driver.position).toMatchObject({ ...basePoint(8), at: world.clock.now().toISOString() });
    expect(whyUnseen(cab.sync, cab.shift, cab.sync.clock.now())).toBeNull();
  },
);

test('a fix at latitude 999 at the head of the outbox blocks neither later fixes nor End', async ({
  world,
}) => {
  const ride = await startBaseTrip(world);
  const { cab } = ride;
  cab.cutSignal();
  await cab.sync.outbox.addFixes([{ lat: 999, lng: -122.95, at: world.clock.now().toISOString() }]);
  await cab.driveBaseTrip();
  await cab.shift.steps.end();

  await cab.restoreSignal();

  expect(cab.getOutbox().refused).toEqual([]);
  expect(await readReceipt(ride)).toMatchObject(BASE_RECEIPT);
});

test('a reading at latitude 999 does not reach the phone’s meter', async ({ world }) => {
  const { cab } = await startBaseTrip(world);
  await cab.advanceTime(5);

  await cab.location.reportPosition({ lat: 999, lng: -122.95 });

  expect(cab.shift.job.state.getState().fixes).toMatchObject([basePoint(0)]);
});

test('a token store that throws in the background task loses neither fixes nor the session', async ({
  world,
}) => {
  const ride = await startBaseTrip(world);
  const { cab, driver } = ride;
  // The system relaunches the app for its location task while the keychain is locked.
  cab.foreground.setState(false);
  cab.tokens.isLocked = true;
  await cab.restartApp();

  await cab.driveBaseTrip();

  expect(cab.getOutbox().pending).toHaveLength(120);
  expect(cab.sync.session.state.getState().user.id).toBe(driver.id);
  cab.tokens.isLocked = false;
  expect(await endTrip(ride)).toMatchObject(BASE_RECEIPT);
});
