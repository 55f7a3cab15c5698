import { randomUUID } from 'node:crypto';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { reportRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { canRedispatch } from '@resort-taxi/domain/redispatch.ts';
import { townDate } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, baseTrack, pickup } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const reason = 'Meter started by mistake';

/** Starts a hail and drives to fix `lastFixIndex` of the base track. Fixes are 42 m apart. */
async function driveHail(world, lastFixIndex) {
  const driver = await world.driver({ at: pickup });
  const trip = await driver.call(startHailRoute, { body: { id: randomUUID(), pickup } });
  world.clock.advance(lastFixIndex * 5);
  await driver.upload(baseTrack(trip.startedAt).slice(0, lastFixIndex + 1));
  return { driver, trip };
}

const voidHail = ({ driver, trip }) => driver.call(tripRoutes.cancel, about(trip, { reason }));

test('a hail voided after 167 m is recorded as cancelled, with no fare', async ({ world }) => {
  expect(await voidHail(await driveHail(world, 4))).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'driver',
    cancelReason: reason,
    totalCents: null,
  });
});

test('a hail cannot be voided after 250 m', async ({ world }) => {
  await expect(voidHail(await driveHail(world, 6))).rejects.toMatchObject({
    code: 'hail_too_long_to_void',
  });
});

test('an ended hail cannot be voided', async ({ world }) => {
  const hail = await driveHail(world, 1);
  await hail.driver.call(tripRoutes.end, about(hail.trip));

  await expect(voidHail(hail)).rejects.toMatchObject({ code: 'step_not_allowed' });
});

test('a repeated void returns the first result', async ({ world }) => {
  const hail = await driveHail(world, 1);
  const { version } = await voidHail(hail);

  expect(await voidHail(hail)).toMatchObject({ status: 'cancelled', version });
});

test('no replacement cab can be sent for a voided hail', async ({ world }) => {
  const trip = await voidHail(await driveHail(world, 1));

  expect(canRedispatch(trip, world.clock.now())).toBe(false);
});

test('a voided hail is not an unserved request', async ({ world }) => {
  await voidHail(await driveHail(world, 1));
  const manager = await world.agent();
  const today = townDate(world.clock.now());

  const { items } = await manager.call(reportRoutes.unserved, {
    query: { from: today, to: today },
  });

  expect(items.filter(({ requestCount }) => requestCount > 0)).toEqual([]);
});
