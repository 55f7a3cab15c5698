import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bundledPlace, bundledPlaces } from '../places/bundled-places.ts';
import { adviseStands } from './advise-stands.ts';
import { buildTrip, getTimeMinutesAgo, now } from './fixtures.test-support.ts';
import { townStands } from './stands.ts';

const [village, creekside, nordic, emerald] = [
  'Whistler Village',
  'Creekside Village',
  'Nordic Drive',
  'Emerald Estates',
].map(bundledPlace);
const singleCabDemand = [{ ...village, requestsPerHour: 1 }];
const creeksideRequests = [buildTrip('', 0, { pickup: creekside })];

const buildIdleCab = (driverId, position, advice = null) => ({ driverId, position, advice });
const getAdvice = (snapshot) =>
  adviseStands({
    now,
    stands: townStands,
    busy: [],
    recent: [],
    historical: [],
    reservations: [],
    ...snapshot,
  });
const getStandLabels = (snapshot) =>
  Object.fromEntries(
    [...getAdvice(snapshot)].map(([id, advice]) => [id, advice?.stand.label ?? 'stay']),
  );

it('moves no cab without demand', () => {
  expect(getStandLabels({ idle: [buildIdleCab('x', emerald)] })).toEqual({ x: 'stay' });
});

it('sends a cab towards recent demand', () => {
  const idle = [buildIdleCab('x', emerald)];
  expect(getStandLabels({ idle, recent: creeksideRequests })).toEqual({ x: creekside.label });
});

it('sends a cab towards historical demand', () => {
  const idle = [buildIdleCab('x', emerald)];
  expect(getStandLabels({ idle, historical: singleCabDemand })).toEqual({ x: village.label });
});

it('clears the advice when the cab arrives', () => {
  const recent = creeksideRequests;
  const advice = getAdvice({ idle: [buildIdleCab('x', emerald)], recent }).get('x');
  expect(getStandLabels({ idle: [buildIdleCab('x', creekside, advice)], recent })).toEqual({
    x: 'stay',
  });
});

it('distributes cabs in proportion to demand', () => {
  const idle = Array.from({ length: 10 }, (_, index) => buildIdleCab(`cab ${index}`, nordic));
  const historical = [
    { ...village, requestsPerHour: 70 },
    { ...creekside, requestsPerHour: 30 },
  ];
  const labels = Object.values(getStandLabels({ idle, historical }));
  expect(labels.filter((label) => label === village.label)).toHaveLength(7);
  expect(labels.filter((label) => label === creekside.label)).toHaveLength(3);
});

it('counts a cab that is about to drop off as supply', () => {
  const idle = [buildIdleCab('x', nordic)];
  const busy = [{ position: village, pickup: null, dropoff: bundledPlace('Marketplace') }];
  expect(getStandLabels({ idle, historical: singleCabDemand, busy })).toEqual({ x: 'stay' });
});

it.each([
  [25, emerald.label],
  [90, 'stay'],
])('for a reservation in %i minutes, advises the nearest cab: %s', (minutes, expected) => {
  const idle = [buildIdleCab('far', creekside), buildIdleCab('near', village)];
  const reservations = [{ pickup: emerald, pickupAt: getTimeMinutesAgo(-minutes) }];
  expect(getStandLabels({ idle, reservations })).toEqual({ far: 'stay', near: expected });
});

describe('two minutes after cab x was advised', () => {
  function getLabelsWithCabAt(position) {
    const historical = singleCabDemand;
    const otherCab = buildIdleCab('y', creekside);
    const advice = getAdvice({ idle: [buildIdleCab('x', nordic), otherCab], historical }).get('x');
    const idle = [buildIdleCab('x', position, advice), otherCab];
    return getStandLabels({ now: getTimeMinutesAgo(-2), idle, historical });
  }

  it('sends no second cab if x is approaching the stand', () => {
    expect(getLabelsWithCabAt(bundledPlace('Alta Vista'))).toEqual({ x: village.label, y: 'stay' });
  });

  it('sends a second cab if x has not moved', () => {
    expect(getLabelsWithCabAt(nordic)).toEqual({ x: village.label, y: village.label });
  });
});

it('recalls an out-of-town cab without counting it as supply', () => {
  const pemberton = bundledPlace('Pemberton');
  const idle = [buildIdleCab('remote', pemberton), buildIdleCab('local', nordic)];
  const historical = [...singleCabDemand, { ...pemberton, requestsPerHour: 5 }];
  expect(getStandLabels({ idle, historical })).toEqual({
    remote: village.label,
    local: village.label,
  });
});

it('returns the same advice while demand is unchanged', () => {
  const placeArbitrary = fc.constantFrom(...bundledPlaces);
  const demandArbitrary = fc.array(fc.tuple(placeArbitrary, fc.integer({ min: 1, max: 50 })));
  fc.assert(
    fc.property(
      fc.array(placeArbitrary, { maxLength: 45, size: 'max' }),
      demandArbitrary,
      (positions, demand) => {
        const historical = demand.map(([place, requestsPerHour]) => ({
          ...place,
          requestsPerHour,
        }));
        const idle = positions.map((position, index) => buildIdleCab(`cab ${index}`, position));
        const expected = getAdvice({ idle, historical });
        const advised = idle
          .map((cab) => ({ ...cab, advice: expected.get(cab.driverId) }))
          .reverse();
        expect(getAdvice({ now: getTimeMinutesAgo(-0.5), idle: advised, historical })).toEqual(
          expected,
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
