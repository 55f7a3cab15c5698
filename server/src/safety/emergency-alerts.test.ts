import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const PUSH_DELAY_SECONDS = 3;

async function createAgentWithPush(world, token) {
  const agent = await world.agent();
  await agent.call(accountRoutes.setPushToken, { body: { token } });
  return agent;
}

async function raiseEmergency(world) {
  const driver = await world.driver();
  await driver.call(safetyRoutes.raiseEmergency, { body: { id: randomUUID() } });
}

test('an emergency is pushed to every agent whose app is closed', async ({ world }) => {
  const tokens = ['ExponentPushToken[first]', 'ExponentPushToken[second]'];
  for (const token of tokens) await createAgentWithPush(world, token);
  await raiseEmergency(world);
  await world.advance(PUSH_DELAY_SECONDS);
  expect(world.providers.push.sent.map(({ token }) => token).sort()).toEqual(tokens);
});

test('an emergency that is already taken is not pushed', async ({ world }) => {
  const agent = await createAgentWithPush(world, 'ExponentPushToken[first]');
  await raiseEmergency(world);
  const { items } = await agent.call(boardRoutes.listAttention);
  await agent.call(boardRoutes.takeAttention, about(items[0]));
  await world.advance(PUSH_DELAY_SECONDS);
  expect(world.providers.push.sent).toEqual([]);
});
