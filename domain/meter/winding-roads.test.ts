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
  replaceFixes,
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

it.each([5, 30, 120])('adds nothing for a U-turn after %i s at a repeated position', (seconds) => {
  const corners = [0, 600, 0].map((northM) => [0, northM]);
  const fixes = insertStop(createTrack(corners, 10, 5), 12, Array(seconds / 5).fill([0, 0]), {});
  expect(readMeter(fixes).metres).toBeCloseTo(1200, -1);
});

it('does not count down at the first fix after a U-turn', () => {
  const approach = createTrack(
    [0, 300].map((northM) => [0, northM]),
    10,
    5,
  );
  const fixes = insertStop(approach, 6, [[0, -30]], {});
  expect(readMeter(fixes).metres).toBeGreaterThan(299);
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

it.each([
  { speedMps: 2, accuracyM: 5 },
  { speedMps: 8, accuracyM: 4 },
])('bills a drive 40 m out and back at a reported $speedMps m/s', (reading) => {
  const corners = [
    [0, 0],
    [0, 1000],
    [40, 1000],
    [0, 1000],
    [0, 2000],
  ];
  const fixes = createTrack(corners, reading.speedMps, 5).map((fix) => ({ ...fix, ...reading }));
  expect(getRelativeError(fixes, 2080)).toBeLessThan(0.01);
});

describe('1 km of village corners', () => {
  const corners = Array.from({ length: 8 }, (_, index) => [
    [70, 0],
    [30, index % 2 ? 1.6 : -1.6],
  ]).flat();
  const createVillageTrack = (stepMetres) =>
    createCurvedTrack([[100, 0], ...corners, [100, 0]], stepMetres);

  it('is billed within 2% in a queue with a stop every 20 m', () => {
    const stopIndexes = Array.from({ length: 45 }, (_, index) => 47 - index);
    const queue = stopIndexes.reduce(
      (fixes, index) => insertStop(fixes, index, Array(6).fill([0, 0]), {}),
      createVillageTrack(20),
    );
    expect(getRelativeError(addNoise(queue, 3), 1000)).toBeLessThan(0.02);
  });

  it('is billed within 1% at a crawl, on a phone whose speed always reads 0', () => {
    const fixes = addNoise(createVillageTrack(10), 2).map((fix) => ({ ...fix, speedMps: 0 }));
    expect(getRelativeError(fixes, 1000)).toBeLessThan(0.01);
  });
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

  it('when the phone extrapolates past the next corner, reports that, and jumps back', () => {
    const road = createCurvedTrack(
      [
        [1000, 0],
        [25, Math.PI],
        [100, 0],
        [25, Math.PI / 2],
        [1000, 0],
      ],
      25,
    );
    const fixes = road.map((fix, index) =>
      index > 45 && index <= 48
        ? {
            ...offsetFix(road[45], -25 * (index - 45), 0),
            at: fix.at,
            accuracyM: 10 * (index - 45),
          }
        : { ...fix, accuracyM: 4 },
    );
    expect(getRelativeError(fixes, 2150)).toBeLessThan(0.02);
  });

  it.each([35, 36])('when every second fix from fix %i is 100 m off', (firstIndex) => {
    const fixes = replaceAlternateFixes(firstIndex, (fix) => offsetFix(fix, -100, 0));
    expect(getRelativeError(fixes, 4050)).toBeLessThan(0.02);
  });
});

describe('real driving is not taken for a fault', () => {
  const switchbacks = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((leg) => [
    [(leg % 2) * 200, leg * 40],
    [((leg + 1) % 2) * 200, leg * 40],
  ]);
  const createOutAndBack = (metres) => [
    [0, 0],
    [0, metres],
    [0, 0],
  ];
  const createSquare = (side) => [
    [0, 0],
    [0, side],
    [side, side],
    [side, 0],
    [0, 0],
  ];

  it.each([
    ['switchbacks', switchbacks, 8, 5, 1880],
    ['a U-turn', createOutAndBack(700), 14, 5, 1400],
    ['a U-turn, a fix each second', createOutAndBack(700), 7, 1, 1400],
    ['a short way up a drive and back', createOutAndBack(75), 5, 5, 150],
    ['round the block', createSquare(100), 10, 5, 400],
    ['round the block, a fix each half minute', createSquare(300), 10, 30, 1200],
    ['a crawl at walking pace', createSquare(100), 1, 5, 400],
    ['a crawl at half that, a fix each second', createSquare(100), 0.5, 1, 400],
    ['a crawl there and back', createOutAndBack(200), 1, 5, 400],
    ['square corners at 50 m/s', createSquare(1000), 50, 5, 4000],
    ['square corners at 50 m/s, a fix each second', createSquare(1000), 50, 1, 4000],
  ])('%s', (_, corners, speedMps, interval, metres) => {
    const measured = readMeter(createTrack(corners, speedMps, interval)).metres;
    expect(measured / metres).toBeCloseTo(1, 2);
  });

  it('a crawl whose noise is as large as its steps', () => {
    const fixes = addNoise(createTrack(createSquare(300), 1, 5), 5);
    expect(Math.abs(readMeter(fixes).metres / 1200 - 1)).toBeLessThan(0.02);
  });
});

describe('a stop of 40 s at a door, and a U-turn out of it', () => {
  function createDoorTrip(stopOffsets) {
    const approach = createTrack(
      [
        [0, 0],
        [0, 1000],
      ],
      8,
      5,
    );
    const wayBack = Array.from({ length: 25 }, (_, index) => [0, -40 * (index + 1)]);
    return insertStop(approach, 25, [...stopOffsets, [0, 10], ...wayBack], {});
  }
  const wandering = Array.from({ length: 8 }, (_, index) => [index % 2, 0]);
  const repeated = Array.from({ length: 8 }, () => [0, 0]);

  it.each([
    ['wanders', createDoorTrip(wandering)],
    ['repeats its position', createDoorTrip(repeated)],
    ['sends nothing', createDoorTrip(repeated).toSpliced(26, 8)],
  ])('measures 2 km on a phone that %s meanwhile', (_, fixes) => {
    expect(Math.abs(readMeter(fixes).metres - 2010)).toBeLessThan(25);
  });
});

describe('bends between fixes', () => {
  const windingRoad = Array.from({ length: 40 }, (_, index) => [100, index % 2 ? 1.8 : -1.8]);
  const hairpinRoad = Array.from({ length: 10 }, (_, index) => [
    [375, 0],
    [60, index % 2 ? Math.PI : -Math.PI],
  ]).flat();

  const addSpeed = (fix) => ({ ...fix, speedMps: 10 });

  it.each([
    ['a winding road', createCurvedTrack(windingRoad).map(addSpeed), 4000],
    ['ten hairpins', createCurvedTrack([...hairpinRoad, [200, 0]]).map(addSpeed), 4550],
    ['a hairpin with no fix for 25 s', replaceFixes(39, 42, () => [], hairpinTrip), 4050],
    [
      'a hairpin with a frozen receiver',
      replaceFixes(39, 42, (fix) => ({ ...hairpinTrip[38], at: fix.at }), hairpinTrip),
      4050,
    ],
  ])('%s measures at most 2% short and never long', (_, fixes, roadMetres) => {
    const ratio = readMeter(fixes).metres / roadMetres;
    expect(ratio).toBeGreaterThan(0.98);
    expect(ratio).toBeLessThanOrEqual(1);
  });

  it('25 s of waiting at a corner without fixes add under 25 m', () => {
    const corner = createTrack(
      [
        [0, 0],
        [0, 1000],
        [1000, 1000],
      ],
      10,
      5,
    );
    const fixes = replaceFixes(21, 40, (fix) => ({ ...fix, at: fix.at + 25_000 }), corner);
    expect(readMeter(fixes).metres).toBeLessThan(2025);
  });
});
