import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, raiseEmergency, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const position = { lat: 50.11, lng: -122.95, accuracyM: 12 };

const listOpenItems = (world) =>
  world.db
    .selectFrom('attentionItems')
    .select(['subjectId', 'userId', 'tripId'])
    .where('kind', '=', 'emergency')
    .where('clearedAt', 'is', null)
    .execute();

test.for(['rider', 'driver'])('a %s’s emergency reaches the board', async (role, { world }) => {
  const { trip, [role]: caller } = await rideUntil(world, 'in_progress');
  const agentSocket = await (await world.agent()).connect();
  const { id } = await raiseEmergency(caller, { tripId: trip.id });
  await agentSocket.next({ type: 'changed', topic: 'attention' });
  expect(await listOpenItems(world)).toEqual([
    { subjectId: id, userId: caller.id, tripId: trip.id },
  ]);
});

test('a driver with no trip can raise an emergency', async ({ world }) => {
  expect(await raiseEmergency(await world.driver())).toMatchObject({ status: 'raised' });
});

test('an emergency delivered after the trip keeps its own time and position', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  const emergency = await raiseEmergency(rider, { tripId: trip.id, position, at: trip.startedAt });
  const agent = await world.agent();
  expect(await agent.call(safetyRoutes.getEmergency, about(emergency))).toMatchObject({
    position,
    raisedAt: trip.startedAt,
  });
});

test('a resent emergency does not reopen a cleared item', async ({ world }) => {
  const driver = await world.driver();
  const { id } = await raiseEmergency(driver);
  await world.db.updateTable('attentionItems').set({ clearedAt: world.clock.now() }).execute();
  expect(await raiseEmergency(driver, { id })).toMatchObject({ status: 'cleared' });
});

test('a user’s second emergency replaces their untaken one', async ({ world }) => {
  const driver = await world.driver();
  await raiseEmergency(driver);
  const { id } = await raiseEmergency(driver);
  expect(await listOpenItems(world)).toMatchObject([{ subjectId: id }]);
});

test('the caller sees that an agent has taken the emergency', async ({ world }) => {
  const [driver, agent] = [await world.driver(), await world.agent()];
  const emergency = await raiseEmergency(driver);
  await world.db.updateTable('attentionItems').set({ takenBy: agent.id }).execute();
  expect((await driver.call(safetyRoutes.getEmergency, about(emergency))).status).toBe('taken');
});

test.for(['takeAttention', 'clearAttention'])(
  '%s notifies the caller’s socket',
  async (routeName, { world }) => {
    const [driver, agent] = [await world.driver(), await world.agent()];
    const socket = await driver.connect();
    await raiseEmergency(driver);
    await socket.next({ type: 'changed', topic: 'attention' });
    const { items } = await agent.call(boardRoutes.listAttention, {});

    await agent.call(boardRoutes[routeName], about(items[0]));

    expect(await socket.next({ topic: 'attention' })).toMatchObject({ type: 'changed' });
  },
);

test('a rider’s emergency is hidden from the driver', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  const emergency = await raiseEmergency(rider, { tripId: trip.id });
  expect((await driver.send(safetyRoutes.getEmergency, about(emergency))).status).toBe(404);
});

test('an emergency cannot name someone else’s trip', async ({ world }) => {
  const { trip } = await rideUntil(world, 'accepted');
  await expect(raiseEmergency(await world.rider(), { tripId: trip.id })).rejects.toMatchObject({
    status: 404,
  });
});
