import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanceMarker, emptyMarker } from './marker.ts';
import { createTrack, baseTrip, offsetFix } from './test/tracks.ts';

const applyFixes = (...fixes) => fixes.reduce(advanceMarker, emptyMarker);
const [first, second, third, fourth, fifth] = baseTrip;

it.each([
  ['2 km to the east', offsetFix(second, 2000, 0)],
  ['at 0,0', { ...second, lat: 0, lng: 0 }],
  ['at the antipodes', { ...second, lat: -first.lat, lng: first.lng + 180 }],
  ['good to only 1,500 m', { ...second, accuracyM: 1500 }],
  ['from the same moment', { ...second, at: first.at }],
  ['from earlier', { ...second, at: first.at - 1 }],
])('ignores a fix %s, and follows the next good one', (_, bad) => {
  expect(applyFixes(first, bad).fix).toBe(first);
  expect(applyFixes(first, bad, third)).toEqual({ fix: third, doubted: [] });
});

it('never goes to 0,0, however many fixes agree on it', () => {
  expect(applyFixes(...baseTrip.map((fix) => ({ ...fix, lat: 0, lng: 0 })))).toEqual(emptyMarker);
});

it('follows a correction of 300 m at once', () => {
  const corrected = { ...offsetFix(first, 0, 300), at: first.at + 1 };
  expect(applyFixes(first, corrected).fix).toBe(corrected);
});

it('follows every fix of a cab at 50 m/s', () => {
  const fixes = createTrack(
    [
      [0, 0],
      [4500, 0],
    ],
    50,
    15,
  );
  expect(fixes.map((_, n) => applyFixes(...fixes.slice(0, n + 1)).fix)).toEqual(fixes);
});

it('follows a cab out of a dead zone at once', () => {
  expect(applyFixes(first, baseTrip[100]).fix).toBe(baseTrip[100]);
});

it('lets three fixes that agree overrule a bad one, in any order and past a spike', () => {
  const bad = offsetFix(first, 9000, 0);
  expect(applyFixes(bad, second, third).fix).toBe(bad);
  expect(applyFixes(bad, second, second, third, third).fix).toBe(bad);
  expect(applyFixes(bad, second, third, fourth)).toEqual({ fix: fourth, doubted: [] });
  expect(applyFixes(bad, fourth, second, third).fix).toBe(fourth);
  expect(applyFixes(bad, second, offsetFix(third, -9000, 0), fourth, fifth).fix).toBe(fifth);
});

it('never goes back in time, and doubts only a few fixes, all newer', () => {
  const fix = fc
    .tuple(fc.constantFrom(...baseTrip), fc.nat(12))
    .map(([good, offsetIndex]) => offsetFix(good, offsetIndex * 50_000, 0));
  fc.assert(
    fc.property(fc.array(fix, { minLength: 30 }), (fixes) => {
      fixes.reduce((marker, next) => {
        const advanced = advanceMarker(JSON.parse(JSON.stringify(marker)), next);
        expect(advanced.fix.at).toBeGreaterThanOrEqual(marker.fix?.at ?? 0);
        expect(advanced.doubted.length).toBeLessThanOrEqual(4);
        expect(advanced.doubted.filter(({ at }) => at <= advanced.fix.at)).toEqual([]);
        return advanced;
      }, emptyMarker);
    }),
    { seed: 4, numRuns: 50 },
  );
});
