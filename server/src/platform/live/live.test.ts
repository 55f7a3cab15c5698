import { sql } from 'kysely';
import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { openSocket } from '@resort-taxi/test/support/socket.ts';
import { about, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

const listStatusMessages = (live) => live.messages.filter(({ type }) => type === 'trip_status');

test('missed messages arrive once, in order, and only the current one alerts', async ({
  world,
}) => {
  const { rider } = await rideUntil(world, 'arrived');
  const all = listStatusMessages(await rider.connect({ after: 0 }));
  expect(all.map(({ status, alert }) => [status, alert?.title])).toEqual([
    ['requested', undefined],
    ['accepted', undefined],
    ['arriving', undefined],
    ['arrived', 'Your driver has arrived'],
  ]);
  expect(
    listStatusMessages(await rider.connect({ after: all[1].seq })).map(({ seq }) => seq),
  ).toEqual([all[2].seq, all[3].seq]);
  expect(listStatusMessages(await rider.connect())).toEqual([]);
});

test('a socket receives another server’s messages after both reconnect to the database', async ({
  world,
}) => {
  const { rider, driver, trip } = await rideUntil(world, 'arrived');
  const live = await openSocket((await world.addServer()).url);
  live.send({ type: 'hello', token: rider.token });
  await live.next({ type: 'ready' });

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
  `.execute(world.db);
  await expect
    .poll(async () => (await driver.send(tripRoutes.start, about(trip))).status)
    .toBe(200);
  await live.next({ status: 'in_progress' });
  await live.next({ type: 'changed', topic: '*' });
  expect(listStatusMessages(live)).toHaveLength(1);
});

test('positions stop when the trip ends, though the cab drives on', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  const live = await rider.connect();
  live.send({ type: 'watch', tripId: trip.id });
  await live.next({ type: 'position' });
  await driver.call(tripRoutes.end, about(trip));

  const next = await rideUntil(world, 'accepted', { driver });
  const nextLive = await next.rider.connect();
  nextLive.send({ type: 'watch', tripId: next.trip.id });
  await nextLive.next({ type: 'position' });
  await world.advance(5);
  await driver.moveTo(trip.pickup);
  await nextLive.next({ type: 'position', at: world.clock.now().toISOString() });
  await live.close();
  expect(live.messages.filter(({ type }) => type === 'position')).toHaveLength(1);
});

test('a socket that does not open with a good hello is closed with the cause', async ({
  world,
}) => {
  for (const [first, code] of [
    [{ type: 'hello', token: 'forged' }, closeCodes.signedOut],
    [{ type: 'watch_fleet' }, closeCodes.badMessage],
    ['nonsense', closeCodes.badMessage],
  ]) {
    const live = await openSocket(world.url);
    live.send(first);
    expect(await live.closed).toBe(code);
  }
});
