import { test as base } from 'vitest';
import { startWorld } from './world.ts';

const ERROR_LEVEL = 50;

/** Vitest's `test`, with a fresh `world` for each. A failure also prints the server's errors. */
export const test = base.extend({
  async world({ onTestFailed }, use) {
    const world = await startWorld();
    onTestFailed(() =>
      world.logs.filter(({ level }) => level >= ERROR_LEVEL).forEach((line) => console.error(line)),
    );
    await use(world);
    await world.stop();
  },
});
