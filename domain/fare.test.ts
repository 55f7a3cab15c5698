import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateCancelFare, defaultTariff, estimateFare, fareCap, tripFare } from './fare.ts';

const createDrive = (km, minutes) => ({ metres: km * 1000, seconds: minutes * 60 });

test.each([
  [1950, 5, 10, [400, 1100, 450], 0, 98, 2048],
  [800, 0.8, 3, [400, 176, 135], 89, 40, 840],
  [800, 3, 12, [400, 660, 540], -600, 50, 1050],
  [1950, 8, 20, [400, 1760, 900], -622, 122, 2560],
  [null, 32, 30, [400, 7040, 1350], 0, 440, 9230],
])(
  'estimated at %s, %s km in %s min',
  (estimate, km, minutes, lines, adjustmentCents, taxCents, totalCents) => {
    const fare = tripFare(defaultTariff, createDrive(km, minutes), estimate && fareCap(estimate));
    expect([fare.baseFareCents, fare.distanceFareCents, fare.timeFareCents]).toEqual(lines);
    expect(fare).toMatchObject({ adjustmentCents, taxCents, totalCents });
  },
);

test('tax rounds half up where floating point would round down', () => {
  expect(tripFare({ ...defaultTariff, minimumCents: 870 }, createDrive(0, 0), null).taxCents).toBe(
    44,
  );
});

test('an estimate uses whole minutes, the final fare seconds', () => {
  expect(estimateFare(defaultTariff, createDrive(5, 9.5))).toMatchObject({
    minutes: 10,
    totalCents: 2048,
    holdCents: 2560,
  });
  expect(tripFare(defaultTariff, createDrive(5.004, 9.5), null)).toMatchObject({
    distanceKm: 5,
    timeFareCents: 428,
  });
});

test('the cancel fee is taxed and has no minimum', () => {
  expect(calculateCancelFare(defaultTariff)).toMatchObject({
    cancelFeeCents: 500,
    taxCents: 25,
    totalCents: 525,
  });
});

test('any receipt adds up in whole cents, and the dearest equals the hold', () => {
  const rate = fc.nat(50_000);
  const tariffs = fc.record({
    baseCents: rate,
    perKmCents: rate,
    perMinuteCents: rate,
    minimumCents: rate,
    cancelFeeCents: rate,
    taxBasisPoints: fc.nat(5000),
  });
  const amount = (max) => fc.double({ min: 0, max, noNaN: true });
  const drives = fc.record({ metres: amount(300_000), seconds: amount(30_000) });
  fc.assert(
    fc.property(tariffs, drives, drives, (tariff, quoted, driven) => {
      const { fareCents, holdCents } = estimateFare(tariff, quoted);
      const { distanceKm, seconds, totalCents, ...lines } = tripFare(
        tariff,
        driven,
        fareCap(fareCents),
      );
      expect(Object.values(lines).every(Number.isSafeInteger)).toBe(true);
      expect(Object.values(lines).reduce((sum, line) => sum + line)).toBe(totalCents);
      expect(totalCents - lines.taxCents).toBeGreaterThanOrEqual(tariff.minimumCents);
      if (lines.adjustmentCents < 0) expect(totalCents).toBe(holdCents);
      else expect(totalCents).toBeLessThanOrEqual(holdCents);
    }),
    { seed: 1, numRuns: 500 },
  );
});
