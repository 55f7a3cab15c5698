import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readMeter } from './read-meter.ts';
import { addNoise, baseTrip, createTrack, insertStop, offsetFix } from './test/tracks.ts';

const straightRoad = [
  [0, 0],
  [0, 4500],
];

it('adds under 3% for 8 m of noise throughout a drive at village speed', () => {
  const fixes = addNoise(createTrack(straightRoad, 4.5, 5), 8);
  expect(Math.abs(readMeter(fixes).metres / 4500 - 1)).toBeLessThan(0.03);
});

it('adds under 100 m for 90 s of noise between buildings, at a fix each second', () => {
  const clean = createTrack(straightRoad, 5, 1);
  const fixes = clean.toSpliced(300, 90, ...addNoise(clean.slice(300, 390), 12));
  expect(Math.abs(readMeter(fixes).metres - 4500)).toBeLessThan(100);
});

it('adds nothing for 40 s of displaced fixes just after a corner', () => {
  const corner = createTrack(
    [
      [0, 0],
      [0, 2400],
      [2400, 2400],
    ],
    8,
    5,
  );
  const fixes = corner.map((fix, index) =>
    index > 60 && index <= 68 ? offsetFix(fix, 0, 110) : fix,
  );
  expect(readMeter(fixes).metres).toBeCloseTo(readMeter(corner).metres, -1);
});

it('adds nothing when a crawling receiver drifts 100 m ahead and jumps back', () => {
  const fixes = createTrack(straightRoad, 2, 5).map((fix, index) =>
    index > 40 && index <= 52 ? offsetFix(fix, 0, (100 * (index - 40)) / 12) : fix,
  );
  expect(readMeter(fixes).metres).toBeCloseTo(4500, -1);
});

it('adds under 1% for a 15 m reflection every 40 s at village speed', () => {
  const fixes = createTrack(straightRoad, 4, 5).map((fix, index) =>
    index % 8 === 4 ? offsetFix(fix, 15, 0) : fix,
  );
  expect(Math.abs(readMeter(fixes).metres / 4500 - 1)).toBeLessThan(0.01);
});

it('adds nothing for 25 m reflections that the phone reports as inaccurate', () => {
  const fixes = baseTrip.map((fix, index) =>
    index % 8 === 4 ? { ...offsetFix(fix, 25, 0), accuracyM: 20 } : { ...fix, accuracyM: 4 },
  );
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('adds under 20 m for one wrong fix among the coarse ones at the drop-off', () => {
  const accurate = baseTrip.map((fix) => ({ ...fix, accuracyM: 5 }));
  const offsets = Array.from({ length: 12 }, (_, index) => [index === 10 ? 400 : 0, 0]);
  const fixes = insertStop(accurate, 120, offsets, { accuracyM: 65 });
  expect(readMeter(fixes).metres).toBeLessThan(5020);
});

it('reads under 50 m for ten parked minutes at a constantly poor accuracy', () => {
  const parked = insertStop([baseTrip[0]], 0, Array(120).fill([0, 0]), {});
  const fixes = addNoise(parked, 26).map((fix) => ({ ...fix, accuracyM: 22 }));
  expect(readMeter(fixes).metres).toBeLessThan(50);
});

it('ignores a speed reading that no cab can reach', () => {
  const fixes = baseTrip.map((fix, index) => ({ ...fix, speedMps: index === 60 ? 1e160 : 8.3 }));
  expect(readMeter(fixes).metres).toBeCloseTo(5000, -1);
});

it('adds under 30 m for a noisy stop during which the speed reading is stuck', () => {
  const side = fc.noBias(fc.integer({ min: -16, max: 16 }));
  const noise = fc.array(fc.tuple(side, side), { minLength: 60, maxLength: 60 });
  fc.assert(
    fc.property(noise, (offsets) => {
      const fixes = insertStop(baseTrip, 60, offsets, { speedMps: 3 });
      expect(readMeter(fixes).metres).toBeLessThan(5030);
    }),
    { seed: 4, numRuns: 30 },
  );
});
