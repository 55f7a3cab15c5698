import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('ending a trip invalidates the track that the rider cached mid-trip', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  // Flushes the route refresh after Start, which announces the same topic.
  await world.advance();
  const live = await rider.connect();

  await driver.call(tripRoutes.end, about(trip));

  await expect.poll(() => live.messages).toContainEqual({ type: 'changed', topic: 'trip_lines' });
});
