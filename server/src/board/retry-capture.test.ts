import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, cards, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('a successful retry pays the trip and takes it off the board', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
  await rider.call(cardRoutes.save, { body: { token: cards.good } });
  await (await world.agent()).call(agentTripRoutes.retryCapture, about(trip));
  await world.advance();
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({
    paymentStatus: 'captured',
  });
  expect(await world.listAttentionKinds()).toEqual([]);
});

test('a paid trip is not charged again', async ({ world }) => {
  const { trip } = await rideUntil(world, 'completed', { card: cards.good });
  await expect(
    (await world.agent()).call(agentTripRoutes.retryCapture, about(trip)),
  ).rejects.toMatchObject({ code: 'nothing_to_capture' });
});
