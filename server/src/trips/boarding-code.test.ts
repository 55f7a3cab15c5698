import { waiveBoardingCodeRoute } from '@resort-taxi/domain/contract/boarding-code.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, baseTrack, requestRide, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

async function arriveWithCode(world) {
  const rider = await world.rider({ wantsBoardingCode: true });
  const { driver, trip } = await rideUntil(world, 'arrived', { rider });
  const { code } = (await rider.call(tripRoutes.get, about(trip))).boarding;
  const wrongCodes = ['0000', '1111', '2222', '3333', '4444', '5555']
    .filter((candidate) => candidate !== code)
    .slice(0, 5);
  /** Resolves to the trip or to the refusal. */
  const startTrip = (boardingCode, body = {}) =>
    driver
      .call(tripRoutes.start, about(trip, { boardingCode, at: world.clock.now(), ...body }))
      .catch((refusal) => refusal);
  return { rider, driver, trip, code, wrongCodes, startTrip };
}

test('neither the driver nor an agent receives the code', async ({ world }) => {
  const { driver, trip } = await arriveWithCode(world);
  for (const viewer of [driver, await world.agent()]) {
    const { boarding } = await viewer.call(tripRoutes.get, about(trip));
    expect(boarding).toEqual({ code: null, isLocked: false });
  }
});

test('each trip gets its own code', async ({ world }) => {
  const rider = await world.rider({ wantsBoardingCode: true });
  const codes = new Set();
  for (let count = 0; count < 4; count++) {
    const trip = await requestRide(rider);
    codes.add(trip.boarding.code);
    await rider.call(tripRoutes.cancel, about(trip));
  }
  expect(codes.size).toBeGreaterThan(1);
});

test('the correct code starts the trip', async ({ world }) => {
  const { code, startTrip } = await arriveWithCode(world);
  expect(await startTrip(code)).toMatchObject({ status: 'in_progress' });
});

test('Start without the code is refused', async ({ world }) => {
  const { startTrip } = await arriveWithCode(world);
  expect(await startTrip(undefined)).toMatchObject({ code: 'boarding_code_required' });
});

test('a resent wrong code counts as one attempt', async ({ world }) => {
  const { wrongCodes, startTrip } = await arriveWithCode(world);
  await startTrip(wrongCodes[0]);
  expect(await startTrip(wrongCodes[0])).toMatchObject({ remainingAttempts: 4 });
});

test('five wrong codes lock out even the correct one', async ({ world }) => {
  const { code, wrongCodes, startTrip } = await arriveWithCode(world);
  await Promise.all(wrongCodes.map((wrongCode) => startTrip(wrongCode)));
  expect(await startTrip(code)).toMatchObject({ code: 'boarding_code_locked' });
});

test('the rider can waive a locked code', async ({ world }) => {
  const { rider, trip, wrongCodes, startTrip } = await arriveWithCode(world);
  for (const wrongCode of wrongCodes) await startTrip(wrongCode);
  await rider.call(waiveBoardingCodeRoute, about(trip));
  expect(await startTrip(undefined)).toMatchObject({ status: 'in_progress' });
});

test('the driver cannot waive the code', async ({ world }) => {
  const { driver, trip } = await arriveWithCode(world);
  expect((await driver.send(waiveBoardingCodeRoute, about(trip))).status).toBe(404);
});

test('a wrong code alerts agents only when it was entered offline', async ({ world }) => {
  const { wrongCodes, startTrip } = await arriveWithCode(world);
  await startTrip(wrongCodes[0]);
  expect(await world.listAttentionKinds()).not.toContain('unbilled_ride');
  await startTrip(wrongCodes[1], { offline: true });
  expect(await world.listAttentionKinds()).toContain('unbilled_ride');
});

test('a code mistyped offline and corrected en route keeps the first start time', async ({
  world,
}) => {
  const { driver, trip, code, wrongCodes, startTrip } = await arriveWithCode(world);
  await world.advance(300);
  await startTrip(wrongCodes[0], { offline: true, at: trip.arrivedAt });
  await driver.upload(baseTrack(trip.arrivedAt).slice(0, 61));
  expect(await startTrip(code)).toMatchObject({ startedAt: trip.arrivedAt });
});

test('a code mistyped offline and corrected at the pick-up starts at the correction', async ({
  world,
}) => {
  const { trip, code, wrongCodes, startTrip } = await arriveWithCode(world);
  await world.advance(300);
  await startTrip(wrongCodes[0], { offline: true, at: trip.arrivedAt });
  expect(await startTrip(code)).toMatchObject({ startedAt: world.clock.now().toISOString() });
});
