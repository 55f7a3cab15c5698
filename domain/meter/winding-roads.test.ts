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
const replaceAlternateFixes = (getPosition) =>
  hairpinTrip.map((fix, index) =>
    index >= 36 && index <= 46 && index % 2 === 0 ? { ...getPosition(index), at: fix.at } : fix,
  );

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

describe('a hairpin is billed within 2%', () => {
  it('when every second fix repeats the previous position', () => {
    const fixes = replaceAlternateFixes((index) => hairpinTrip[index - 1]);
    expect(getRelativeError(fixes, 4050)).toBeLessThan(0.02);
  });

  it('when every second fix is the position of a Wi-Fi access point', () => {
    const fixes = replaceAlternateFixes(() => offsetFix(hairpinTrip[35], 0, 60));
    expect(getRelativeError(fixes, 4050)).toBeLessThan(0.02);
  });
});
