import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readMeter } from './read-meter.ts';
import { baseTrip, createTrack, insertStop, offsetFix, replaceFixes } from './test/tracks.ts';

const highwayTrip = createTrack(
  [
    [0, 0],
    [0, 5000],
  ],
  25,
  5,
);
const noisyStop = Array.from({ length: 6 }, (_, index) => [(index + 1) % 2, 0]);
const repeatedStop = Array(6).fill([0, 0]);

it('bills a loss of signal of two minutes or more, however few fixes lie either side', () => {
  const stop = fc.constantFrom(noisyStop, repeatedStop);
  const fixCount = fc.integer({ min: 1, max: 14 });
  fc.assert(
    fc.property(stop, stop, fixCount, fixCount, (pickup, dropoff, countBefore, countAfter) => {
      const trip = insertStop(insertStop(highwayTrip, 40, dropoff, {}), 0, pickup, {});
      const fixes = [...trip.slice(0, countBefore), ...trip.slice(-countAfter)];
      expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
    }),
    { seed: 4, numRuns: 500 },
  );
});

it('bills the road that was driven while the receiver was frozen at the pick-up', () => {
  const fixes = replaceFixes(0, 8, (fix) => ({ ...baseTrip[0], at: fix.at }));
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('bills a cold start by its speed readings', () => {
  const fixes = baseTrip.map((fix, index) => ({
    ...(index < 6 ? { ...offsetFix(fix, 200, 0), accuracyM: 300 } : fix),
    speedMps: index % 2 ? 8.3 : 8.4,
  }));
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('adds nothing for speed readings in the coarse fixes of a parked cab', () => {
  const parked = insertStop(baseTrip, 120, noisyStop, { speedMps: 0 });
  const fixes = insertStop(parked, 126, Array(60).fill([0, 0]), { accuracyM: 300 }).map(
    (fix, index) => (index > 126 ? { ...fix, speedMps: index % 2 ? 0.8 : 1.2 } : fix),
  );
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('adds nothing when the last fixes of a stop at the drop-off are 300 m away', () => {
  const displacedStop = noisyStop.slice(1).map(([eastM]) => [eastM + 300, 0]);
  const fixes = insertStop(baseTrip, 120, [...noisyStop, ...noisyStop, ...displacedStop], {});
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('adds nothing for a lone far fix a minute after the drop-off', () => {
  const parked = insertStop(baseTrip, 120, noisyStop, {});
  const outlier = { ...offsetFix(baseTrip[120], 800, 0), at: parked.at(-1).at + 60_000 };
  expect(readMeter([...parked, outlier]).metres).toBeCloseTo(5000, -1);
});

it('adds nothing for a held speed reading in coarse fixes that stay at the drop-off', () => {
  const fixes = insertStop(baseTrip, 120, Array(24).fill([0, 0]), { accuracyM: 300 }).map(
    (fix, index) => ({ ...fix, speedMps: 8.4 - index / 1000 }),
  );
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});
