/** Gives the ages, in milliseconds, of one delivery's timestamps. */
export type AgesOf = (timestamps: number[]) => number[];

/**
 * Android may stamp a location with satellite time while the phone's clock says anything, so the
 * lag between the two is part age, part skew. A lag that holds steady from one delivery to the next
 * is skew. One that grows or shrinks is age: a cached location, or a backlog.
 */
export function createReadingAges(phoneNow: () => number): AgesOf {
  let skew = 0;
  let previous: { now: number; lag: number } | null = null;

  return (timestamps) => {
    const now = phoneNow();
    const lag = now - Math.max(...timestamps);
    skew =
      previous && Math.abs(lag - previous.lag) < (now - previous.now) / 2
        ? Math.min(lag, previous.lag)
        : Math.min(lag, skew);
    previous = { now, lag };
    return timestamps.map((timestamp) => now - timestamp - skew);
  };
}
