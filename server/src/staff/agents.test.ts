import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('an added agent can use the console with their existing session', async ({ world }) => {
  const [manager, rider] = [await world.agent(), await world.rider()];
  await manager.call(staffRoutes.add, { body: { contact: ` ${rider.email.toUpperCase()} ` } });
  expect(await rider.call(boardRoutes.get)).toEqual({ trips: [], cabs: [] });
});

test('a driver cannot be added as an agent', async ({ world }) => {
  const [manager, driver] = [await world.agent(), await world.driver()];
  await expect(
    manager.call(staffRoutes.add, { body: { contact: driver.email } }),
  ).rejects.toMatchObject({ code: 'not_a_rider' });
});

test('an agent manages the team only after being made a manager', async ({ world }) => {
  const [manager, agent] = [await world.agent(), await world.agent({ isManager: false })];
  await expect(agent.call(staffRoutes.list)).rejects.toMatchObject({ status: 403 });
  await manager.call(staffRoutes.update, about(agent, { isManager: true }));
  expect((await agent.call(staffRoutes.list)).items).toHaveLength(2);
});

test('a removed agent loses access and their socket at once', async ({ world }) => {
  const [manager, agent] = [await world.agent(), await world.agent({ isManager: false })];
  const socket = await agent.connect();
  await manager.call(staffRoutes.remove, about(agent));
  expect(await socket.closed).toBe(closeCodes.accountChanged);
  await expect(agent.call(boardRoutes.get)).rejects.toMatchObject({ status: 403 });
});

test.for([
  ['removed', staffRoutes.remove, {}],
  ['demoted', staffRoutes.update, { isManager: false }],
])('the last manager cannot be %s', async ([, route, body], { world }) => {
  const manager = await world.agent();
  await world.agent({ isManager: false });
  await expect(manager.call(route, about(manager, body))).rejects.toMatchObject({
    code: 'last_manager',
  });
});

test('one manager remains when two remove each other concurrently', async ({ world }) => {
  const [first, second] = [await world.agent(), await world.agent()];
  const responses = await Promise.all([
    first.send(staffRoutes.remove, about(second)),
    second.send(staffRoutes.remove, about(first)),
  ]);
  expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
});

test('the audit log pages through who changed what, when and why', async ({ world }) => {
  const manager = await world.agent();
  const { trip } = await rideUntil(world, 'accepted');
  await manager.call(tripRoutes.cancel, about(trip, { reason: 'Road closed' }));
  await manager.call(staffRoutes.add, { body: { contact: 'new@example.com', reason: 'Hired' } });

  const firstPage = await manager.call(staffRoutes.listAudit, { query: { limit: 1 } });
  const secondPage = await manager.call(staffRoutes.listAudit, {
    query: { cursor: firstPage.next },
  });
  const author = { agentName: manager.name, at: world.clock.now().toISOString() };
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { ...author, action: 'add_agent', subjectName: 'new@example.com', reason: 'Hired' },
    { ...author, action: 'cancel_trip', tripNumber: trip.number, reason: 'Road closed' },
  ]);
});
