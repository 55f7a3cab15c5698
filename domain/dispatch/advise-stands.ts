import type { LatLng, Place } from '../geo.ts';
import { HOUR, MINUTE } from '../time.ts';
import { createAdvice, getAdviceState, type Advice } from './advice.ts';
import { estimateTripEnd, type Itinerary } from './busy-cab.ts';
import { getDistanceMetres, toEcef, type EcefPoint } from './ecef.ts';
import { findMinBy } from './find-min-by.ts';
import { computePoissonTail, findZone, forecastZones, type Demand, type Zone } from './forecast.ts';

export const ADVICE_INTERVAL_SECONDS = 10;
/** A reservation counts as demand from this long before its pick-up. */
export const RESERVATION_HORIZON_SECONDS = 30 * MINUTE;
/** The forecast horizon is the time in which this many requests per cab arrive, within limits. */
const REQUESTS_PER_CAB = 0.8;
const MIN_HORIZON_SECONDS = 8 * MINUTE;
const MAX_HORIZON_SECONDS = HOUR;
/** A busy cab whose trip ends within this time counts as supply in its drop-off zone. */
const TRIP_END_HORIZON_SECONDS = 3 * MINUTE;

// A cab's utility in a zone is the probability that it is needed there, minus a cost for the drive.
const COST_PER_KM = 0.03;
/** Hysteresis, which keeps advice stable between calls. */
const MIN_UTILITY_GAIN = 0.1;
/** Bounds the time of one call for a large fleet. The next call makes any remaining moves. */
const MAX_MOVE_COUNT = 100;

export interface AdvisedCab {
  driverId: string;
  position: LatLng;
  /** The previous call's result for this driver. Null after a trip or a break. */
  advice: Advice | null;
}

export interface FleetSnapshot extends Demand {
  now: number;
  stands: readonly Place[];
  idle: readonly AdvisedCab[];
  busy: readonly Itinerary[];
  /** Reservations with no cab yet. `pickupAt` is in epoch milliseconds. */
  reservations: readonly { pickup: LatLng; pickupAt: number }[];
}

interface ZoneCoverage extends Zone {
  cabCount: number;
  /** Element k is the probability that the zone needs more than k cabs. */
  demandTail: number[];
}

interface Allocation {
  driverId: string;
  point: EcefPoint;
  zone: ZoneCoverage;
}

interface Move {
  allocation: Allocation;
  target: ZoneCoverage;
}

/** Returns each idle cab's advice, keyed by driver id. Null means that the cab should not move. */
export function adviseStands(snapshot: FleetSnapshot): Map<string, Advice | null> {
  const { now, idle } = snapshot;
  const zones = buildCoverage(snapshot);
  const busiestZone = findMinBy(zones, ({ demandTail }) => -(demandTail[0] ?? 0));
  const adviceByDriver = new Map<string, Advice | null>();
  const movable: Allocation[] = [];

  for (const { driverId, position, advice: previousAdvice } of idle) {
    const point = toEcef(position);
    const state = previousAdvice ? getAdviceState(previousAdvice, point, now) : 'expired';
    const advice = state === 'expired' ? null : previousAdvice;
    const currentZone = findZone(zones, point);
    if (!currentZone) {
      const returnAdvice = busiestZone ? createAdvice(busiestZone.stand, point, now) : null;
      adviceByDriver.set(driverId, advice ?? returnAdvice);
      continue;
    }
    // A cab counts in its advised zone, or in its current zone if the driver ignores the advice.
    const advisedZone = advice && state === 'followed' && findZone(zones, toEcef(advice.stand));
    const zone = advisedZone || currentZone;
    zone.cabCount += 1;
    adviceByDriver.set(driverId, advice);
    if (state !== 'ignored') movable.push({ driverId, point, zone });
  }

  for (let moveCount = 0; moveCount < MAX_MOVE_COUNT; moveCount++) {
    const move = findBestMove(movable, zones);
    if (!move) break;
    const { allocation, target } = move;
    allocation.zone.cabCount -= 1;
    target.cabCount += 1;
    allocation.zone = target;
    adviceByDriver.set(allocation.driverId, createAdvice(target.stand, allocation.point, now));
  }
  return adviceByDriver;
}

function buildCoverage(snapshot: FleetSnapshot): ZoneCoverage[] {
  const { now, stands, idle, busy, reservations } = snapshot;
  const forecast = forecastZones(stands, snapshot);
  const tripEnds = busy
    .map(estimateTripEnd)
    .filter(({ seconds }) => seconds <= TRIP_END_HORIZON_SECONDS);
  const requestCount = REQUESTS_PER_CAB * Math.max(1, idle.length + tripEnds.length);
  const totalRate = forecast.reduce((sum, zone) => sum + zone.requestsPerSecond, 0);
  const horizonSeconds = Math.min(
    Math.max(requestCount / totalRate, MIN_HORIZON_SECONDS),
    MAX_HORIZON_SECONDS,
  );

  const zones = forecast.map(({ stand, point, requestsPerSecond }) => ({
    stand,
    point,
    cabCount: 0,
    demandTail: computePoissonTail(requestsPerSecond * horizonSeconds),
  }));
  for (const { position } of tripEnds) {
    const zone = findZone(zones, toEcef(position));
    if (zone) zone.cabCount += 1;
  }
  for (const { pickup, pickupAt } of reservations) {
    const isImminent = pickupAt - now <= RESERVATION_HORIZON_SECONDS * 1000;
    if (isImminent) findZone(zones, toEcef(pickup))?.demandTail.unshift(1);
  }
  return zones;
}

function findBestMove(allocations: Allocation[], zones: ZoneCoverage[]): Move | null {
  let bestMove = null;
  let bestGain = MIN_UTILITY_GAIN;
  for (const allocation of allocations) {
    const currentUtility = computeUtility(allocation, allocation.zone);
    for (const target of zones) {
      // An upper bound on the gain, which avoids computing most distances.
      if ((target.demandTail[target.cabCount] ?? 0) - currentUtility <= bestGain) continue;
      const gain = computeUtility(allocation, target) - currentUtility;
      if (gain <= bestGain) continue;
      bestMove = { allocation, target };
      bestGain = gain;
    }
  }
  return bestMove;
}

function computeUtility(allocation: Allocation, zone: ZoneCoverage): number {
  const otherCabCount = zone === allocation.zone ? zone.cabCount - 1 : zone.cabCount;
  const km = getDistanceMetres(allocation.point, zone.point) / 1000;
  return (zone.demandTail[otherCabCount] ?? 0) - km * COST_PER_KM;
}
