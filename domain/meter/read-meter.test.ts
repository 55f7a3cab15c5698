import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { defaultTariff, tripFare } from '../fare.ts';
import { baseTrip, createTrack, insertStop, offsetFix, replaceFixes } from './test/tracks.ts';
import { readMeter } from './read-meter.ts';

const seeded = { seed: 4, numRuns: 100 };
const measureMetres = (fixes) => readMeter(fixes).metres;
const computeFare = (fixes, seconds = 600) =>
  tripFare(defaultTariff, { metres: measureMetres(fixes), seconds }, null);
const createOffsetArbitrary = (nearest, farthest) =>
  fc
    .tuple(fc.integer({ min: nearest, max: farthest }), fc.integer({ min: 0, max: 628 }))
    .map(([metres, angle]) => [metres * Math.cos(angle / 100), metres * Math.sin(angle / 100)]);

describe('a 5 km trip of ten minutes bills 20.48', () => {
  it.each(
    Object.entries({
      clean: baseTrip,
      'a fix 2 km to the east': replaceFixes(60, 60, (fix) => offsetFix(fix, 2000, 0)),
      'a fix at 0,0': replaceFixes(60, 60, (fix) => ({ ...fix, lat: 0, lng: 0 })),
      'more fixes at 0,0 than on the road': replaceFixes(20, 100, (fix) => ({
        ...fix,
        lat: 0,
        lng: 0,
      })),
      'a fix at latitude 999': [{ lat: 999, lng: 0, at: baseTrip[0].at }, ...baseTrip],
      'a fix at the antipodes': replaceFixes(60, 60, (fix) => ({
        ...fix,
        lat: -fix.lat,
        lng: 57.05,
      })),
      'a minute of cell-tower fixes': replaceFixes(50, 62, (fix) => ({
        ...offsetFix(fix, 90, 0),
        accuracyM: 900,
      })),
      'a minute of far fixes that claim to be good': replaceFixes(50, 62, (fix) =>
        offsetFix(fix, 900, 0),
      ),
      'half a minute one street over': replaceFixes(50, 55, (fix) => offsetFix(fix, 100, 0)),
      'a reflection every half minute': replaceFixes(3, 117, (fix, n) =>
        offsetFix(fix, n % 6 ? 0 : 70, 0),
      ),
      'an old position repeated': replaceFixes(60, 61, (fix) => ({ ...baseTrip[55], at: fix.at })),
      'a frozen position': replaceFixes(50, 70, (fix) => ({ ...baseTrip[50], at: fix.at })),
      'accuracy and speed of -1': baseTrip.map((fix) => ({ ...fix, accuracyM: -1, speedMps: -1 })),
      'a speed that always reads 0': baseTrip.map((fix) => ({ ...fix, speedMps: 0 })),
      'an accuracy that is always 65 m': baseTrip.map((fix) => ({ ...fix, accuracyM: 65 })),
      'only its first and last fix': replaceFixes(1, 119, () => []),
    }),
  )('%s', (_, fixes) => {
    expect(computeFare(fixes)).toMatchObject({ distanceKm: 5, totalCents: 2048 });
  });

  it('wherever up to five fixes in a row are displaced', () => {
    const start = fc.integer({ min: 5, max: 110 });
    fc.assert(
      fc.property(start, fc.nat(4), createOffsetArbitrary(80, 5000), (first, more, offset) => {
        const fixes = replaceFixes(first, first + more, (fix) => offsetFix(fix, ...offset));
        expect(computeFare(fixes).totalCents).toBe(2048);
      }),
      seeded,
    );
  });

  it('in whatever order and however often its fixes arrive', () => {
    const fixes = [...baseTrip, ...baseTrip.slice(40, 80), offsetFix(baseTrip[9], -300, 0)];
    fc.assert(
      fc.property(fc.shuffledSubarray(fixes, { minLength: fixes.length }), (shuffled) => {
        expect(readMeter(Object.freeze(shuffled))).toEqual(readMeter(fixes));
      }),
      seeded,
    );
    expect(computeFare(fixes).totalCents).toBe(2048);
  });
});

describe('a bad fix at either end', () => {
  // The distance includes the 14 m that a cab needs between rest and the base trip's speed.
  it.each([0, 120])('is left out at fix %i', (n) => {
    fc.assert(
      fc.property(createOffsetArbitrary(120, 5000), (offset) => {
        expect(computeFare(replaceFixes(n, n, (fix) => offsetFix(fix, ...offset))).distanceKm).toBe(
          4.97,
        );
      }),
      seeded,
    );
  });

  it('is left out when the phone repeats it for half a minute', () => {
    const fixes = replaceFixes(0, 5, (fix) => ({ ...offsetFix(baseTrip[0], 800, 0), at: fix.at }));
    expect(computeFare(fixes).distanceKm).toBe(4.77);
  });

  it('adds no more than its own distance from the track', () => {
    const highway = createTrack(
      [
        [0, 0],
        [0, 3000],
      ],
      30,
      5,
    );
    const coarseFix = {
      ...offsetFix(highway[0], 0, -30),
      at: highway[0].at - 10_000,
      accuracyM: 900,
    };
    expect(measureMetres([coarseFix, ...highway])).toBeCloseTo(3030, -1);
  });

  it('adds nothing when the cab is still parked at the first good fix', () => {
    const parked = insertStop(baseTrip, 0, Array(12).fill([0, 0]), {});
    const fixes = replaceFixes(0, 0, (fix) => offsetFix(fix, 800, 0), parked);
    expect(computeFare(fixes).distanceKm).toBe(5);
  });
});

describe('five parked minutes wandering 7 m either side', () => {
  const side = fc.integer({ min: -7, max: 7 });
  const createOffsets = (offsetAt) => Array.from({ length: 60 }, (_, n) => offsetAt(n));
  const turning = fc.integer({ min: 1, max: 314 }).map((step) => step / 100);
  const readings = fc.record({
    accuracyM: fc.constantFrom(undefined, null, -1, 5, 30),
    speedMps: fc.constantFrom(undefined, null, -1, 0, 0.5, 1.5),
  });

  it.each(
    Object.entries({
      'to and fro': fc
        .tuple(side, side)
        .map(([e, n]) => createOffsets((i) => (i % 2 ? [e, n] : [-e, -n]))),
      'in loops': fc
        .tuple(turning, turning)
        .map(([e, n]) => createOffsets((i) => [7 * Math.cos(e * i), 7 * Math.sin(n * i)])),
      'at random': fc.array(fc.tuple(side, side), { minLength: 60, maxLength: 60 }),
      'in long holds': fc
        .array(fc.tuple(side, side), { minLength: 6, maxLength: 6 })
        .map((holds) => createOffsets((i) => holds[Math.floor(i / 10)])),
    }),
  )('%s bill 5.00 km and 22.84', (_, wander) => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 110 }), wander, readings, (n, offsets, reading) => {
        const fare = computeFare(insertStop(baseTrip, n, offsets, reading), 900);
        expect(fare).toMatchObject({ distanceKm: 5, totalCents: 2284 });
      }),
      seeded,
    );
  });

  it('bill 5.00 km with one stray fix among missing ones', () => {
    const parked = insertStop(
      baseTrip,
      60,
      createOffsets((n) => [n === 30 ? 90 : n % 2, 0]),
      {},
    );
    const fixes = replaceFixes(87, 95, (fix, n) => (n === 91 ? fix : []), parked);
    expect(computeFare(fixes, 900).distanceKm).toBe(5);
  });

  it('are a usable track of 0 m when the cab never moves, however few of them there are', () => {
    const wander = fc.array(fc.tuple(side, side), { minLength: 1, maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(wander, readings, (offsets, reading) => {
        expect(measureMetres(insertStop([baseTrip[0]], 0, offsets, reading))).toBe(0);
      }),
      seeded,
    );
  });
});

describe('the base trip still measures 5 km', () => {
  it.each([40, 96])('when a stopped receiver drifts %i m and jumps back', (driftM) => {
    const drift = Array.from({ length: 12 }, (_, index) => [(driftM * (index + 1)) / 12, 0]);
    const standing = Array.from({ length: 6 }, (_, index) => [index % 2, 0]);
    const fixes = insertStop(baseTrip, 60, [...drift, ...standing], {});
    expect(measureMetres(fixes) / 5000).toBeCloseTo(1, 2);
  });

  it('when a stopped receiver drifts 60 m, and jumps back as the cab leaves', () => {
    const drift = Array.from({ length: 8 }, (_, index) => [0, -7.5 * (index + 1)]);
    expect(measureMetres(insertStop(baseTrip, 60, drift, {})) / 5000).toBeCloseTo(1, 2);
  });

  it('when a noisy phone reports each position three times, a second apart', () => {
    const noise = fc.sample(fc.noBias(fc.integer({ min: -5, max: 5 })), { seed: 4, numRuns: 400 });
    const track = createTrack(
      [
        [0, 0],
        [0, 5000],
      ],
      5,
      1,
    );
    const fixes = track.map(({ at }, index) => {
      const positionIndex = Math.floor(index / 3);
      return {
        ...offsetFix(track[3 * positionIndex], noise[positionIndex], noise[positionIndex + 50]),
        at,
      };
    });
    expect(Math.abs(measureMetres(fixes) / 5000 - 1)).toBeLessThan(0.02);
  });

  it('when End repeats the last position 15 s later', () => {
    const lastFix = baseTrip.at(-1);
    const fixes = [...baseTrip, { ...lastFix, at: lastFix.at + 15_000 }];
    expect(measureMetres(fixes)).toBe(measureMetres(baseTrip));
  });

  it.each([2, 3])('when a stale first position is reported %i times', (count) => {
    const staleFix = offsetFix(baseTrip[0], 0, -150);
    const fixes = baseTrip.map((fix, index) => (index < count ? { ...staleFix, at: fix.at } : fix));
    expect(measureMetres(fixes)).toBeLessThanOrEqual(5000);
    expect(measureMetres(fixes)).toBeGreaterThan(4850);
  });

  it('when the first position is reported twice', () => {
    const fixes = baseTrip.with(1, { ...baseTrip[0], at: baseTrip[1].at });
    expect(measureMetres(fixes)).toBeCloseTo(measureMetres(baseTrip), 0);
  });
});

it('a reported speed adds no distance on a straight road', () => {
  expect(computeFare(baseTrip.map((fix) => ({ ...fix, speedMps: 30 }))).totalCents).toBe(2048);
});

describe('no usable track', () => {
  it.each(
    Object.entries({
      'no fixes': [],
      'one fix, twice': [baseTrip[0], baseTrip[0]],
      'two fixes that no cab could join': [baseTrip[0], offsetFix(baseTrip[1], 2000, 0)],
      'only coarse fixes': baseTrip.map((fix) => ({ ...fix, accuracyM: 1500 })),
    }),
  )('%s', (_, fixes) => {
    expect(readMeter(fixes)).toBeNull();
  });
});

it('gives a finite distance or none for any numbers at all', () => {
  const number = (usual) => fc.oneof(fc.double(), fc.integer({ min: -usual, max: usual }));
  const fix = fc.record({
    lat: number(90),
    lng: number(180),
    at: number(1e10),
    accuracyM: fc.option(number(50)),
    speedMps: fc.option(number(50)),
  });
  fc.assert(
    fc.property(fc.array(fix, { maxLength: 60, size: 'max' }), (fixes) => {
      expect(readMeter(fixes)?.metres ?? 0).toSatisfy(Number.isFinite);
    }),
    seeded,
  );
});
