import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY, HOUR, MINUTE } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '../../support/api-test.ts';
import { getTimeAfter } from '../../support/bookings.ts';
import { about, cards, rideUntil } from '../../support/rides.ts';
import { deleteAccount, isDeleted, scanDatabase } from './fixtures.ts';

const { requestDeletion, withdrawDeletion, listDeletions } = privacyRoutes;

test('a deletion runs seven days after the first request', async ({ world }) => {
  const rider = await world.rider();
  await rider.call(requestDeletion);
  await world.advance(7 * DAY - MINUTE);
  await rider.call(requestDeletion);
  expect(await isDeleted(world, rider)).toBe(false);
  await world.advance(MINUTE);
  expect(await isDeleted(world, rider)).toBe(true);
});

test('a withdrawn request deletes nothing', async ({ world }) => {
  const rider = await world.rider();
  await rider.call(requestDeletion);
  await rider.call(withdrawDeletion);
  await world.advance(8 * DAY);
  expect(await rider.call(accountRoutes.me)).toMatchObject({
    name: rider.name,
    deletionRequestedAt: null,
  });
});

test('a deletion ends sessions and closes sockets', async ({ world }) => {
  const rider = await world.rider();
  const socket = await rider.connect();
  await deleteAccount(world, rider);
  await socket.closed;
  expect((await rider.send(accountRoutes.me)).status).toBe(401);
});

test('an open trip delays a deletion until it ends', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  await deleteAccount(world, rider);
  expect(await isDeleted(world, rider)).toBe(false);
  await driver.call(tripRoutes.cancel, about(trip));
  await world.advance(MINUTE);
  expect(await isDeleted(world, rider)).toBe(true);
});

for (const [party, status, expectedTrip] of [
  ['rider', 'accepted', { status: 'cancelled', totalCents: null }],
  ['driver', 'accepted', { status: 'cancelled', totalCents: null }],
  ['rider', 'in_progress', { status: 'completed', paymentStatus: 'captured' }],
]) {
  test(`a ${party}’s ${status} trip is ended so that the deletion runs within 30 days`, async ({
    world,
  }) => {
    const ride = await rideUntil(world, status, { card: cards.good });
    await ride[party].call(requestDeletion);
    await world.advance(30 * DAY - HOUR);
    expect(await isDeleted(world, ride[party])).toBe(true);
    const agent = await world.agent();
    expect(await agent.call(tripRoutes.get, about(ride.trip))).toMatchObject(expectedTrip);
  });
}

test('agents page through pending deletions, soonest first', async ({ world }) => {
  const [agent, rider, driver] = [await world.agent(), await world.rider(), await world.driver()];
  await rider.call(requestDeletion);
  const dueAt = getTimeAfter(world, (7 * DAY) / MINUTE);
  await world.advance(DAY);
  await driver.call(requestDeletion);

  const firstPage = await agent.call(listDeletions, { query: { limit: 1 } });
  expect(firstPage.items).toMatchObject([{ id: rider.id, dueAt, hasOpenTrip: false }]);
  const secondPage = await agent.call(listDeletions, { query: { cursor: firstPage.next } });
  expect(secondPage.items).toMatchObject([{ id: driver.id }]);
});

test('a rider cannot list pending deletions', async ({ world }) => {
  const rider = await world.rider();
  expect((await rider.send(listDeletions)).status).toBe(403);
});

test('no table holds a deleted agent’s name or address', async ({ world }) => {
  await world.agent();
  const agent = await world.agent({ name: 'Ingrid Vantongeren' });
  await deleteAccount(world, agent);
  expect(await scanDatabase(world, ['Vantongeren', agent.email])).toEqual([]);
});

test('the last manager without a pending deletion cannot request one', async ({ world }) => {
  const [first, second] = [await world.agent(), await world.agent()];
  await world.agent({ isManager: false });
  await first.call(requestDeletion);
  await expect(second.call(requestDeletion)).rejects.toMatchObject({ code: 'last_manager' });
});

test('the request of a manager who has since become the last is withdrawn', async ({ world }) => {
  const [first, second] = [await world.agent(), await world.agent()];
  await first.call(requestDeletion);
  await first.call(staffRoutes.remove, about(second));
  await world.advance(7 * DAY);
  expect(await first.call(accountRoutes.me)).toMatchObject({ deletionRequestedAt: null });
});
