import { startWorld } from '@resort-taxi/test/support/world.ts';
import pg from 'pg';
import { expect, test, vi } from 'vitest';

const CONNECTION_CHECK = 'select 1';

test('an idle server sends only its combined check for work', async ({ onTestFinished }) => {
  const world = await startWorld({ settings: { sweepIntervalMs: 20 } });
  onTestFinished(() => world.stop());
  await world.advance();
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  const listStatements = () =>
    querySpy.mock.calls.filter(([query]) => query !== CONNECTION_CHECK).map(([{ text }]) => text);

  await expect.poll(() => listStatements().length, { timeout: 20_000 }).toBeGreaterThan(2);

  expect(new Set(listStatements()).size).toBe(1);
});
