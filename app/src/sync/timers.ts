/** The device's sense of time, handed in so that tests can move it. */
export interface Timers {
  /** The phone's own clock, which may be wrong and may jump. */
  wall(): number;
  /** Never jumps, but may stand still while the phone sleeps. */
  monotonic(): number;
  /** Returns the way to cancel. */
  after(ms: number, run: () => void): () => void;
}

export const deviceTimers: Timers = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** A timer with at most one call waiting. */
interface Alarm {
  set(ms: number): void;
  clear(): void;
}

export function createAlarm(timers: Timers, ring: () => void): Alarm {
  let cancel: (() => void) | undefined;
  return {
    set(ms) {
      cancel?.();
      cancel = timers.after(ms, ring);
    },
    clear: () => cancel?.(),
  };
}

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 5000;

/** Spread at random, so that a fleet does not come back to a restarted server all at once. */
export function retryDelayMs(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 - Math.random() / 2);
}
