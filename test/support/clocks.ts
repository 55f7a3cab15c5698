/** Stands still until it is advanced, so that times and fares come out exact. */
export function stillClock(start = '2027-01-15T17:00:00Z') {
  let now = Date.parse(start);
  return {
    now: () => new Date(now),
    advance(seconds) {
      now += seconds * 1000;
    },
  };
}

/** Runs as an app's own timers do, and can be moved ahead as well. */
export function runningClock(start = new Date().toISOString()) {
  let offset = Date.parse(start) - Date.now();
  return {
    now: () => new Date(Date.now() + offset),
    advance(seconds) {
      offset += seconds * 1000;
    },
  };
}
