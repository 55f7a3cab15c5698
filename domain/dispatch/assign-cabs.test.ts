import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresBetween } from '../geo.ts';
import { cabFits } from '../needs.ts';
import { assignCabs, OVERDUE_SECONDS } from './assign-cabs.ts';
import {
  buildCab,
  buildTrip,
  getPointNorth,
  getTimeMinutesAgo,
  now,
  wheelchair,
} from './fixtures.test-support.ts';

const getOffers = (waiting, cabs) =>
  Object.fromEntries(
    assignCabs({ now, waiting, cabs, matchRadiusKm: 10 }).map((a) => [a.tripId, a.driverId]),
  );

describe('a lone request', () => {
  it('goes to the nearest cab that fits and has not declined it', () => {
    const needs = { passengers: 5, skis: true, wheelchair: false };
    const van = { seats: 7, hasSkiRack: true };
    const cabs = [
      buildCab('sedan', 0.1),
      buildCab('declined', 1, van),
      buildCab('far', 3, van),
      buildCab('near', 2, van),
    ];
    expect(
      getOffers([buildTrip('a', 0, { needs, excludedDriverIds: ['declined'] })], cabs),
    ).toEqual({ a: 'near' });
  });

  it('reaches to the match radius, to the metre', () => {
    expect(getOffers([buildTrip('a', 25)], [buildCab('x', 34.999)])).toEqual({ a: 'x' });
    expect(getOffers([buildTrip('a', 25)], [buildCab('x', 35.001)])).toEqual({});
  });
});

describe('an agent’s choice', () => {
  it('comes before an overdue rider and a nearer cab, at any distance', () => {
    const waiting = [
      buildTrip('overdue', 0, { waitingSince: getTimeMinutesAgo(30) }),
      buildTrip('pemberton', 25, { chosenDriverId: 'chosen' }),
    ];
    expect(getOffers(waiting, [buildCab('chosen', 0), buildCab('nearer', 24)])).toEqual({
      pemberton: 'chosen',
    });
  });

  it('falls back to the nearest cab once that driver has declined', () => {
    const waiting = [
      buildTrip('a', 0, { chosenDriverId: 'chosen', excludedDriverIds: ['chosen'] }),
    ];
    expect(getOffers(waiting, [buildCab('chosen', 0), buildCab('other', 2)])).toEqual({
      a: 'other',
    });
  });
});

describe('several requests', () => {
  it('are paired for the least driving in all', () => {
    const waiting = [
      buildTrip('first', 2, { waitingSince: getTimeMinutesAgo(1) }),
      buildTrip('second', 3),
    ];
    expect(getOffers(waiting, [buildCab('x', 3), buildCab('y', 0)])).toEqual({
      first: 'y',
      second: 'x',
    });
  });

  it('leave the ramp van to the rider who needs it', () => {
    const waiting = [
      buildTrip('standard', 0, { waitingSince: getTimeMinutesAgo(5) }),
      buildTrip('ramp', 4, { needs: wheelchair }),
    ];
    const van = buildCab('van', 0, { hasRamp: true });
    expect(getOffers(waiting, [van, buildCab('sedan', 2)])).toEqual({
      standard: 'sedan',
      ramp: 'van',
    });
    expect(getOffers(waiting, [van])).toEqual({ ramp: 'van' });
  });

  it('give the next cab to a continued search, over a new request for a shorter ride', () => {
    const continued = buildTrip('continued', 0, {
      waitingSince: getTimeMinutesAgo(2),
      dropoff: getPointNorth(-100),
    });
    expect(
      getOffers(
        [buildTrip('new', 0, { dropoff: getPointNorth(0.2) }), continued],
        [buildCab('x', 1)],
      ),
    ).toEqual({
      continued: 'x',
    });
  });

  it('take the shorter ride first, all else being equal', () => {
    const waiting = [
      buildTrip('long', 0, { dropoff: getPointNorth(5) }),
      buildTrip('short', 0, { dropoff: getPointNorth(1) }),
    ];
    expect(getOffers(waiting, [buildCab('x', 1)])).toEqual({ short: 'x' });
  });

  it('pass over an outlying rider for fifteen minutes and no longer', () => {
    const villageTrips = Array.from({ length: 20 }, (_, index) => buildTrip(`village ${index}`, 0));
    const getOffersAfter = (minutes) =>
      getOffers(
        [...villageTrips, buildTrip('outlying', 9, { waitingSince: getTimeMinutesAgo(minutes) })],
        [buildCab('x', 0)],
      );
    expect(getOffersAfter(14.9)).not.toHaveProperty('outlying');
    expect(getOffersAfter(15)).toEqual({ outlying: 'x' });
  });
});

it('satisfies the assignment invariants for any round', () => {
  const km = fc.integer({ min: -12_000, max: 12_000 }).map((metres) => metres * 0.0010001);
  const driverIdArbitrary = fc.nat(8).map((index) => `cab ${index}`);
  const tripArbitrary = fc.tuple(
    km,
    fc.record({
      needs: fc.record({
        passengers: fc.integer({ min: 1, max: 6 }),
        skis: fc.boolean(),
        wheelchair: fc.boolean(),
      }),
      waitingSince: fc.nat(20).map(getTimeMinutesAgo),
      excludedDriverIds: fc.array(driverIdArbitrary, { maxLength: 2 }),
    }),
  );
  const cabArbitrary = fc.tuple(
    km,
    fc.record({ seats: fc.constantFrom(4, 7), hasSkiRack: fc.boolean(), hasRamp: fc.boolean() }),
  );
  const buildArrayArbitrary = (item) =>
    fc.oneof(fc.array(item), fc.array(item, { minLength: 70, maxLength: 90 }));
  const canTake = (cab, trip) =>
    cabFits(cab, trip.needs) &&
    !trip.excludedDriverIds.includes(cab.driverId) &&
    metresBetween(cab.position, trip.pickup) <= 10_000;

  fc.assert(
    fc.property(
      buildArrayArbitrary(tripArbitrary),
      buildArrayArbitrary(cabArbitrary),
      (tripInputs, cabInputs) => {
        const waiting = tripInputs.map((args, index) => buildTrip(`trip ${index}`, ...args));
        const cabs = cabInputs.map((args, index) => buildCab(`cab ${index}`, ...args));
        const assignments = assignCabs({ now, waiting, cabs, matchRadiusKm: 10 });
        const tripByDriver = new Map(
          assignments.map((a) => [a.driverId, waiting.find((trip) => trip.id === a.tripId)]),
        );
        const served = new Set(tripByDriver.values());
        expect(served.size).toBe(assignments.length);

        for (const cab of cabs) {
          const assignedTrip = tripByDriver.get(cab.driverId);
          const skippedTrips = waiting.filter((trip) => !served.has(trip) && canTake(cab, trip));
          if (assignedTrip) expect(canTake(cab, assignedTrip)).toBe(true);
          else expect(skippedTrips).toEqual([]);
          for (const { waitingSince } of skippedTrips) {
            if (now - waitingSince < OVERDUE_SECONDS * 1000) continue;
            expect(assignedTrip.waitingSince).toBeLessThanOrEqual(waitingSince);
          }
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
