import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY, HOUR } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, rideUntil } from '../support/rides.ts';

const listRows = (world, table) => world.db.selectFrom(table).selectAll().execute();

test.for([
  ['codes', 1],
  ['messages', 7],
  ['fixes', 90],
])('%s are pruned after %d days', async ([table, retentionDays], { world }) => {
  await world.client().call(accountRoutes.sendCode, { body: { contact: 'jo@example.com' } });
  await rideUntil(world, 'completed');
  const [row] = await listRows(world, table);

  await world.advance(retentionDays * DAY - HOUR);
  expect(await listRows(world, table)).toContainEqual(row);

  await world.advance(2 * HOUR);
  expect(await listRows(world, table)).not.toContainEqual(row);
});

test('a receipt outlives its track', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  const receipt = await rider.call(tripRoutes.receipt, about(trip));

  await world.advance(91 * DAY);

  const agent = await world.agent();
  expect(await agent.call(tripRoutes.receipt, about(trip))).toEqual(receipt);
});
