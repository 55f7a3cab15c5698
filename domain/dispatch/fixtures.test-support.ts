import { metresBetween, type LatLng } from '../geo.ts';
import type { Needs } from '../needs.ts';
import { town } from '../town.ts';
import type { FreeCab, WaitingTrip } from './assign-cabs.ts';

export const now = Date.parse('2027-01-16T09:00Z');
export const wheelchair: Needs = { passengers: 1, skis: false, wheelchair: true };

export function getTimeMinutesAgo(minutes: number): number {
  return now - minutes * 60_000;
}

/** The point `km` north of the town centre, to within a few centimetres in town. */
export function getPointNorth(km: number): LatLng {
  const offsetCentre = (degrees: number): LatLng => ({
    ...town.centre,
    lat: town.centre.lat + degrees,
  });
  if (km === 0) return town.centre;
  const approximateDegrees = km / 111;
  const approximateMetres = metresBetween(town.centre, offsetCentre(approximateDegrees));
  return offsetCentre((approximateDegrees * Math.abs(km) * 1000) / approximateMetres);
}

export function buildTrip(
  id: string,
  kmNorth: number,
  overrides: Partial<WaitingTrip> = {},
): WaitingTrip {
  return {
    id,
    pickup: getPointNorth(kmNorth),
    dropoff: getPointNorth(kmNorth + 2),
    needs: { ...wheelchair, wheelchair: false },
    waitingSince: now,
    excludedDriverIds: [],
    chosenDriverId: null,
    ...overrides,
  };
}

export function buildCab(
  driverId: string,
  kmNorth: number,
  overrides: Partial<FreeCab> = {},
): FreeCab {
  return {
    driverId,
    position: getPointNorth(kmNorth),
    seats: 4,
    hasSkiRack: false,
    hasRamp: false,
    ...overrides,
  };
}
