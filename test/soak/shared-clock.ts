import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const START_TIME = '2027-01-15T17:00:00Z';

/** The clock of a server process. Every process reads the same file, so none has any skew. */
export function openSharedClock(path) {
  return { now: () => new Date(Number(readFileSync(path, 'utf8'))) };
}

/** Simulated time, which moves only by `advance`. */
export function createSharedClock() {
  const directory = mkdtempSync(join(tmpdir(), 'resort-taxi-soak-'));
  const path = join(directory, 'now');
  const timers = new Set();
  let nowMs = Date.parse(START_TIME);

  function advance(seconds) {
    nowMs += seconds * 1000;
    // The rename is atomic, so a reader never sees a partial write.
    writeFileSync(`${path}.next`, String(nowMs));
    renameSync(`${path}.next`, path);
    for (const timer of timers) {
      if (timer.dueMs > nowMs) continue;
      timers.delete(timer);
      timer.resolve();
    }
  }

  advance(0);
  return {
    path,
    advance,
    now: () => new Date(nowMs),
    /** Resolves after `seconds` of simulated time; by default at the next `advance`. */
    sleep: (seconds = 0) =>
      new Promise((resolve) => timers.add({ dueMs: nowMs + seconds * 1000, resolve })),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
