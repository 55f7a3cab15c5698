import { expect, it } from 'vitest';
import { readMeter } from './read-meter.ts';
import { baseTrip, hairpinTrip, insertStop, offsetFix, replaceFixes } from './test/tracks.ts';

const addReading = (fixes, reading) => fixes.map((fix) => ({ ...fix, ...reading }));
const accurateTrip = addReading(baseTrip, { accuracyM: 4 });
const outAndBack = [20, 45, 70, 90, 95, 90, 70, 45, 20, 0].map((eastM) => [eastM, 0]);

it('adds nothing when an inaccurate receiver drifts 95 m from a stop and back', () => {
  const fixes = insertStop(accurateTrip, 60, outAndBack, { accuracyM: 18 });
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('adds nothing for a sideways drift that the speed readings do not cover', () => {
  const fixes = replaceFixes(
    50,
    59,
    (fix, index) => ({ ...offsetFix(fix, ...outAndBack[index - 50]), accuracyM: 18 }),
    addReading(accurateTrip, { speedMps: 8.3 }),
  );
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('adds nothing when a stopped receiver drifts away under the roof at the drop-off', () => {
  const fixes = insertStop(accurateTrip, 120, outAndBack.slice(0, 5), {
    accuracyM: 18,
    speedMps: 0,
  });
  expect(readMeter(fixes).metres).toBeLessThan(5020);
});

it('keeps an inaccurate hairpin that the speed readings cover', () => {
  const accurate = addReading(hairpinTrip, { accuracyM: 4, speedMps: 10 });
  const fixes = replaceFixes(39, 42, (fix) => ({ ...fix, accuracyM: 25 }), accurate);
  expect(readMeter(fixes).metres / 4050).toBeGreaterThan(0.99);
});

it('leaves no gap to route where a long inaccurate stop was', () => {
  const accurate = addReading(hairpinTrip, { accuracyM: 4 });
  const fixes = insertStop(accurate, 40, Array(6).fill(outAndBack).flat(), { accuracyM: 25 });
  expect(readMeter(fixes).gaps).toEqual([]);
});
