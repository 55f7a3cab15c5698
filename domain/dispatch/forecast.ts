import type { LatLng, Place } from '../geo.ts';
import { HOUR, MINUTE } from '../time.ts';
import type { WaitingTrip } from './assign-cabs.ts';
import { getDistanceMetres, toEcef, type EcefPoint } from './ecef.ts';
import { findMinBy } from './find-min-by.ts';

export const RECENT_WINDOW_SECONDS = 30 * MINUTE;
/** Historical demand is the mean of the same hour of the week over this many past weeks. */
export const HISTORY_WEEK_COUNT = 4;
/** Historical pick-ups are grouped in cells of about 550 by 350 m. */
export const GRID_CELLS_PER_DEGREE = 200;
const MAX_ZONE_RADIUS_M = 5000;
const MIN_TAIL_PROBABILITY = 0.001;

/** A ride first requested in the last `RECENT_WINDOW_SECONDS`, whatever its outcome. */
export type RecentRequest = Pick<WaitingTrip, 'pickup' | 'dropoff' | 'needs' | 'waitingSince'>;

export interface DemandCell extends LatLng {
  requestsPerHour: number;
}

export interface Demand {
  recent: readonly RecentRequest[];
  historical: readonly DemandCell[];
}

/** The area that is nearer to `stand` than to any other stand. */
export interface Zone {
  stand: Place;
  point: EcefPoint;
}

interface ZoneForecast extends Zone {
  requestsPerSecond: number;
}

export function forecastZones(
  stands: readonly Place[],
  { recent, historical }: Demand,
): ZoneForecast[] {
  const zones = stands.map((stand) => ({ stand, point: toEcef(stand), requestsPerSecond: 0 }));
  // A company's first week has no history.
  const recentWeight = historical.length === 0 ? 1 : 0.5;
  const addDemand = (pickup: LatLng, requestsPerSecond: number): void => {
    const zone = findZone(zones, toEcef(pickup));
    if (zone) zone.requestsPerSecond += requestsPerSecond;
  };
  for (const { pickup } of recent) addDemand(pickup, recentWeight / RECENT_WINDOW_SECONDS);
  for (const cell of historical)
    addDemand(cell, ((1 - recentWeight) * cell.requestsPerHour) / HOUR);
  return zones;
}

/** Returns undefined for a `point` out of town, such as Pemberton or the airport. */
export function findZone<Area extends Zone>(
  zones: readonly Area[],
  point: EcefPoint,
): Area | undefined {
  const nearest = findMinBy(zones, (zone) => getDistanceMetres(zone.point, point));
  return nearest && getDistanceMetres(nearest.point, point) <= MAX_ZONE_RADIUS_M
    ? nearest
    : undefined;
}

/** Element k is P(X > k) for a Poisson variable X with this `mean`. */
export function computePoissonTail(mean: number): number[] {
  const tail: number[] = [];
  // In log space, because exp(-mean) underflows for a large fleet.
  let logMass = -mean;
  let probability = 1;
  while (probability > MIN_TAIL_PROBABILITY) {
    probability -= Math.exp(logMass);
    tail.push(probability);
    logMass += Math.log(mean / tail.length);
  }
  return tail;
}
