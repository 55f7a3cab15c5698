import { addSeconds } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { waitForBlockedQuery } from '@resort-taxi/test/support/locks.ts';
import { expect } from 'vitest';
import { createIntake } from './intake.ts';

// Uploads that start in the same tick share a commit.

function createPoint(world, secondsAgo, fields = {}) {
  const at = addSeconds(world.clock.now(), -secondsAgo).toISOString();
  return { lat: 50.1133, lng: -122.9542, at, ...fields };
}

test('each driver in a shared commit gets the result of their own upload', async ({ world }) => {
  const drivers = [await world.driver(), await world.driver(), await world.driver()];
  const points = [30, 20, 10].map((secondsAgo) => createPoint(world, secondsAgo));
  const ingestPoints = createIntake(world);

  const results = await Promise.all(
    drivers.map(({ id }, index) => ingestPoints(id, points.slice(0, index + 1))),
  );

  expect(results).toMatchObject([
    { stored: 1, seenAt: points[0].at },
    { stored: 2, seenAt: points[1].at },
    { stored: 3, seenAt: points[2].at },
  ]);
});

test('a fix repeated within a commit counts once, for its first upload', async ({ world }) => {
  const { id } = await world.driver();
  const [first, second] = [createPoint(world, 10), createPoint(world, 5)];
  const ingestPoints = createIntake(world);

  const results = await Promise.all([
    ingestPoints(id, [first, first]),
    ingestPoints(id, [first]),
    ingestPoints(id, [first, second]),
  ]);

  expect(results.map(({ stored }) => stored)).toEqual([1, 0, 1]);
});

test('an older fix does not move a cab that another process has moved since', async ({ world }) => {
  const { id } = await world.driver();
  const [oldest, older, newest] = [30, 20, 10].map((secondsAgo) => createPoint(world, secondsAgo));
  const [ingestOnFirst, ingestOnSecond] = [createIntake(world), createIntake(world)];
  await ingestOnFirst(id, [oldest]);
  await ingestOnSecond(id, [newest]);

  expect(await ingestOnFirst(id, [older])).toMatchObject({ stored: 1, seenAt: newest.at });
});

test('concurrent commits of several processes leave a cab at its newest fix', async ({ world }) => {
  const { id } = await world.driver();
  const points = [10, 20, 30, 40, 50].map((secondsAgo) => createPoint(world, secondsAgo));

  const results = await Promise.all(points.map((point) => createIntake(world)(id, [point])));

  expect(results.map(({ stored }) => stored)).toEqual([1, 1, 1, 1, 1]);
  expect(await world.db.selectFrom('cabPositions').select('seenAt').execute()).toEqual([
    { seenAt: new Date(points[0].at) },
  ]);
});

test('an upload is stored after its commit deadlocks', async ({ world }) => {
  const { id: driverId } = await world.driver();
  const [sharedPoint, newPoint] = [createPoint(world, 10), createPoint(world, 5)];

  let upload;
  // Locks the fix and then the cab, in the opposite order to the commit.
  const otherTransaction = world.db.transaction().execute(async (db) => {
    await db
      .insertInto('fixes')
      .values({ ...sharedPoint, driverId })
      .execute();
    upload = createIntake(world)(driverId, [sharedPoint, newPoint]);
    await waitForBlockedQuery(world);
    await db.updateTable('cabPositions').set({ heading: 0 }).execute();
  });
  // PostgreSQL normally aborts the commit, which waited first, but it may abort either side.
  await Promise.allSettled([otherTransaction]);

  expect(await upload).toMatchObject({ seenAt: newPoint.at });
});

test('an erased position is not restored from the cache', async ({ world }) => {
  const driver = await world.driver();
  await driver.upload([createPoint(world, 10)]);
  await world.db.deleteFrom('cabPositions').execute();

  expect(await driver.upload([])).toMatchObject({ seenAt: null });
});

test('an upload without a valid point is acknowledged', async ({ world }) => {
  const driver = await world.driver();
  expect(await driver.upload([null])).toMatchObject({ stored: 0, rejected: 1, seenAt: null });
});

test.for([
  { accuracyM: 4.25, speedMps: 0 },
  { accuracyM: null, speedMps: -1 },
  { accuracyM: Number.MAX_VALUE, speedMps: Number.MIN_VALUE },
])('accuracy $accuracyM and speed $speedMps are stored exactly', async (fields, { world }) => {
  const driver = await world.driver();
  const point = createPoint(world, 1.001, fields);

  await driver.upload([point]);

  expect(await world.db.selectFrom('fixes').selectAll().execute()).toEqual([
    { ...point, driverId: driver.id, at: new Date(point.at) },
  ]);
});
