/** A Friday, 09:00 in Whistler, far from the end of the day and of the month. */
const DEFAULT_START = '2027-01-15T17:00:00Z';

/** Stands still until it is advanced, so that times and fares come out exact. */
export function stillClock(start = DEFAULT_START) {
  let now = Date.parse(start);
  return {
    isStill: true,
    now: () => new Date(now),
    advance(seconds) {
      now += seconds * 1000;
    },
  };
}

/** Runs as an app's own timers do, and can be moved ahead as well. */
export function runningClock(start = DEFAULT_START) {
  let offset = Date.parse(start) - Date.now();
  return {
    now: () => new Date(Date.now() + offset),
    advance(seconds) {
      offset += seconds * 1000;
    },
  };
}
