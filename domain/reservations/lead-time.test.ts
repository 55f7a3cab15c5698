import { expect, test } from 'vitest';
import { town } from '../town.ts';
import { computeLeadSeconds } from './lead-time.ts';

const needs = { passengers: 1, skis: false, wheelchair: false };
const getPointNorth = (km) => ({ ...town.centre, lat: town.centre.lat + km / 111.23 });

/** `cabDistancesKm` are idle sedans, north of the town centre. */
function computeLeadMinutes(cabDistancesKm, { imminentCount = 1, ...reservation } = {}) {
  const idleCabs = cabDistancesKm.map((km, index) => ({
    driverId: `driver ${index}`,
    position: getPointNorth(km),
    seats: 4,
    hasSkiRack: false,
    hasRamp: false,
  }));
  const seconds = computeLeadSeconds(
    { pickup: town.centre, needs, promisedDriverId: null, ...reservation },
    { idleCabs, matchRadiusKm: 10, imminentCount },
  );
  return Math.round(seconds / 60);
}

test('the lead covers the second nearest cab, in case the nearest is taken', () => {
  expect(computeLeadMinutes([1, 4, 9])).toBe(15);
});

test('the only cab is secured early', () => {
  expect(computeLeadMinutes([1])).toBe(27);
});

test('cabs that do not fit are not spares', () => {
  expect(computeLeadMinutes([1, 1, 1], { needs: { ...needs, skis: true } })).toBe(27);
});

test('cabs that other reservations need are not spares', () => {
  expect(computeLeadMinutes([1, 1, 1], { imminentCount: 3 })).toBe(27);
});

test('a remote pick-up allows for the drive from town', () => {
  expect(computeLeadMinutes([1, 1], { pickup: getPointNorth(25) })).toBe(56);
});

test('a promised cab’s own drive counts, though others are nearer', () => {
  expect(computeLeadMinutes([30, 1, 1], { promisedDriverId: 'driver 0' })).toBe(66);
});
