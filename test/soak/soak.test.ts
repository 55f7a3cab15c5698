import { expect, test } from 'vitest';
import { runSoak } from './run-soak.ts';
import { scenarios } from './scenarios.ts';

test('a short soak of every scenario passes the audit', { timeout: 300_000 }, async () => {
  const rideCount = 2 * scenarios.length;
  const { violations, faultCounts } = await runSoak({ seed: 1, rideCount, riderCount: rideCount });
  expect(violations).toEqual([]);
  expect(faultCounts['server killed']).toBeGreaterThan(0);
});
