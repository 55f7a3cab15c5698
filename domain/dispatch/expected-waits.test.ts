import { expect, it } from 'vitest';
import { waitMinutes } from '../eta.ts';
import {
  buildCab,
  buildTrip,
  getPointNorth,
  getTimeMinutesAgo,
  now,
  wheelchair,
} from './fixtures.test-support.ts';
import { estimateWaits } from './expected-waits.ts';

// A kilometre takes just under two minutes.
function estimateMinutes(snapshot) {
  const waits = estimateWaits({
    now,
    cabs: [],
    busy: [],
    recent: [],
    matchRadiusKm: 10,
    ...snapshot,
  });
  return Object.fromEntries([...waits].map(([id, seconds]) => [id, waitMinutes(seconds)]));
}

it('is the drive of the nearest free cab', () => {
  expect(
    estimateMinutes({ waiting: [buildTrip('a', 0)], cabs: [buildCab('x', 5), buildCab('y', 2)] }),
  ).toEqual({ a: 4 });
});

it.each([
  // 4 km of driving, payment, the offer and rounding to a step make 524 s.
  ['drop-off', { pickup: null, dropoff: getPointNorth(2) }, 9],
  ['pick-up and drop-off', { pickup: getPointNorth(-1), dropoff: getPointNorth(2) }, 13],
  ['ride with no destination', { pickup: null, dropoff: null }, 11],
])('includes a busy cab’s remaining %s', (_name, stops, expected) => {
  const busy = [{ ...buildCab('x', 0), ...stops }];
  expect(estimateMinutes({ waiting: [buildTrip('a', 0)], busy })).toEqual({ a: expected });
});

it('grows by a round trip with each rider ahead', () => {
  const waiting = [5, 4, 3].map((minutes, index) =>
    buildTrip(`${index + 1}`, 0, { waitingSince: getTimeMinutesAgo(minutes) }),
  );
  expect(estimateMinutes({ waiting, cabs: [buildCab('x', 2)] })).toEqual({ 1: 4, 2: 13, 3: 23 });
});

it('delays an outlying trip until it is overdue when recent demand is high', () => {
  const snapshot = {
    waiting: [buildTrip('outlying', -6, { waitingSince: getTimeMinutesAgo(2) })],
    busy: [{ ...buildCab('x', 1), pickup: null, dropoff: getPointNorth(0) }],
  };
  const recent = Array.from({ length: 60 }, (_, index) =>
    buildTrip('', 0, { dropoff: getPointNorth(0.3), waitingSince: getTimeMinutesAgo(index / 2) }),
  );
  expect(estimateMinutes(snapshot)).toEqual({ outlying: 15 });
  expect(estimateMinutes({ ...snapshot, recent }).outlying).toBeGreaterThanOrEqual(13 + 12);
  expect(estimateMinutes({ ...snapshot, recent }).outlying).toBeLessThanOrEqual(13 + 12 + 4);
});

it('expects a driver who declined to be asked again in the next search', () => {
  expect(
    estimateMinutes({
      waiting: [buildTrip('a', 0, { excludedDriverIds: ['x'] })],
      cabs: [buildCab('x', 2)],
    }),
  ).toEqual({
    a: 6,
  });
});

it('gives no estimate when no working cab fits or comes within range', () => {
  const waiting = [
    buildTrip('ramp', 0, { needs: wheelchair }),
    buildTrip('pemberton', 25),
    buildTrip('a', 0),
  ];
  expect(estimateMinutes({ waiting, cabs: [buildCab('x', 1)] })).toEqual({ a: 2 });
  expect(estimateMinutes({ waiting })).toEqual({});
});
