import { describe, expect, it } from 'vitest';
import { metresBetween } from '../geo.ts';
import { readMeter } from './read-meter.ts';
import { mapPairs, sum } from './series.ts';
import {
  addNoise,
  createCurvedTrack,
  createTrack,
  hairpinTrip,
  insertStop,
  offsetFix,
} from './test/tracks.ts';

const getRelativeError = (fixes, roadMetres) => Math.abs(readMeter(fixes).metres / roadMetres - 1);

it('bills a noisy drive that doubles back on one street and then continues', () => {
  const corners = [0, 1000, 500, 1500].map((northM) => [0, northM]);
  const fixes = addNoise(createTrack(corners, 10, 5), 2);
  expect(getRelativeError(fixes, 2500)).toBeLessThan(0.01);
});

it('adds nothing for a three-point turn during which the phone sends no fix', () => {
  const corners = [
    [0, 0],
    [0, 1000],
    [0, 0],
  ];
  const fixes = createTrack(corners, 10, 5).map((fix, index) =>
    index > 20 ? { ...fix, at: fix.at + 10_000 } : fix,
  );
  expect(readMeter(fixes).metres).toBeCloseTo(2000, -1);
});

it('measures short switchbacks no shorter than the lines between their fixes', () => {
  const road = Array.from({ length: 20 }, (_, index) => [
    [70, 0],
    [40, index % 2 ? Math.PI : -Math.PI],
  ]).flat();
  const fixes = createCurvedTrack(road, 35);
  expect(readMeter(fixes).metres).toBeGreaterThan(sum(mapPairs(fixes, metresBetween)));
});

it('bills a loop that lies between two reflections', () => {
  const road = createCurvedTrack(
    [
      [1050, 0],
      [600, 1.5 * Math.PI],
      [1050, 0],
    ],
    75,
  );
  const fixes = road.with(11, offsetFix(road[11], 0, -130)).with(21, offsetFix(road[21], 20, 70));
  expect(getRelativeError(fixes, 2700)).toBeLessThan(0.01);
});

it('follows the bends of a queue with a stop every 50 m', () => {
  const road = createCurvedTrack([
    [500, 0],
    ...[2, -2, 2, -2].map((turn) => [400, turn]),
    [500, 0],
  ]);
  const stopIndexes = Array.from({ length: 37 }, (_, index) => 44 - index);
  const stop = Array(9).fill([0, 0]);
  const queue = stopIndexes.reduce((fixes, index) => insertStop(fixes, index, stop, {}), road);
  expect(getRelativeError(addNoise(queue, 2), 2600)).toBeLessThan(0.01);
});

it('bills a slow drive up a 40 m driveway and back if the phone reports its speed', () => {
  const corners = [
    [0, 0],
    [0, 1000],
    [40, 1000],
    [0, 1000],
    [0, 2000],
  ];
  const fixes = createTrack(corners, 2, 5).map((fix) => ({ ...fix, speedMps: 2, accuracyM: 5 }));
  expect(getRelativeError(fixes, 2080)).toBeLessThan(0.01);
});

describe('a hairpin is billed within 2%', () => {
  const replaceAlternateFixes = (firstIndex, getPosition) =>
    hairpinTrip.map((fix, index) =>
      [0, 2, 4, 6, 8, 10].includes(index - firstIndex) ? { ...getPosition(fix), at: fix.at } : fix,
    );

  it('when the phone repeats positions before and after it', () => {
    const sourceIndexes = { 35: 34, 36: 34, 42: 41, 44: 43, 45: 43 };
    const fixes = hairpinTrip.map(({ at }, index) => ({
      ...hairpinTrip[sourceIndexes[index] ?? index],
      at,
    }));
    expect(getRelativeError(fixes, 4050)).toBeLessThan(0.02);
  });

  it('when every second fix is the position of a Wi-Fi access point', () => {
    const fixes = replaceAlternateFixes(37, () => offsetFix(hairpinTrip[35], 200, 0));
    expect(getRelativeError(fixes, 4050)).toBeLessThan(0.02);
  });

  it.each([35, 36])('when every second fix from fix %i is 100 m off', (firstIndex) => {
    const fixes = replaceAlternateFixes(firstIndex, (fix) => offsetFix(fix, -100, 0));
    expect(getRelativeError(fixes, 4050)).toBeLessThan(0.02);
  });
});
