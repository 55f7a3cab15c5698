import { expect, test } from 'vitest';
import { createReadingAges } from './reading-ages.ts';

const HOUR_MS = 3_600_000;

/** Each delivery is the phone's clock, then the timestamps that came. */
function agesOfLast(...deliveries: [number, ...number[]][]) {
  let now = 0;
  const agesOf = createReadingAges(() => now);
  return deliveries
    .map(([phoneClock, ...timestamps]) => {
      now = phoneClock;
      return agesOf(timestamps);
    })
    .at(-1);
}

test('a deferred batch keeps its spacing', () => {
  expect(agesOfLast([60_200, 50_000, 55_000, 60_000])).toEqual([10_200, 5200, 200]);
});

test('a cached location that comes again and again only gets older', () => {
  expect(agesOfLast([60_000, 0], [65_000, 0], [70_000, 0])).toEqual([70_000]);
});

test('a backlog delivered one by one stays old', () => {
  expect(agesOfLast([60_000, 0], [60_010, 1000], [60_020, 2000])).toEqual([58_020]);
});

test.each([HOUR_MS, -HOUR_MS])('locations are current on a phone that is %i ms off', (off) => {
  expect(agesOfLast([off, 0], [off + 5000, 5000])).toEqual([0]);
});

test.each([HOUR_MS, -HOUR_MS])('locations are current again after a jump of %i ms', (jump) => {
  expect(
    agesOfLast([0, 0], [5000, 5000], [jump + 10_000, 10_000], [jump + 15_000, 15_000]),
  ).toEqual([0]);
});
