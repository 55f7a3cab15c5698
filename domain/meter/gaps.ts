import { metresBetween, type LatLng } from '../geo.ts';
import { PARKED_RADIUS_M, type Point } from './plane.ts';
import { mapPairs, splitIntoRuns, type Run } from './series.ts';
import { createStep, findStepFrom, findStepTo, getTurnAngle, type Step } from './steps.ts';

/** An interval with no fixes, counted in the reading as a straight line. */
export interface Gap {
  from: LatLng;
  to: LatLng;
  metres: number;
  seconds: number;
}

/** Above both thresholds, the road may be much longer than the straight line. */
const GAP_SECONDS = 30;
const GAP_METRES = 500;
/** Noise alone does not turn a driven track this far. */
const MIN_TURN_RADIANS = 0.6;
/** A route that needs a higher mean speed across a gap is not the one that the cab took. */
const MAX_ROUTE_MPS = 40;

export function getElapsedSeconds(from: Point, to: Point): number {
  return Math.round((to.seconds - from.seconds) * 1000) / 1000;
}

/** Round a hairpin, a cab can cover `GAP_METRES` between two points that are close together. */
function isLongBend(before: Step, step: Step, after: Step): boolean {
  return (
    step.metres > PARKED_RADIUS_M &&
    Math.max(before.speedMps, after.speedMps) * step.seconds > GAP_METRES &&
    Math.abs(getTurnAngle(before, step)) + Math.abs(getTurnAngle(step, after)) > MIN_TURN_RADIANS
  );
}

/** Splits a track wherever the cab covered over `GAP_METRES` in over `GAP_SECONDS` with no fix. */
export function splitAtGaps(points: readonly Point[]): Run<Point>[] {
  const isGap = (from: Point, to: Point, index: number): boolean => {
    if (getElapsedSeconds(from, to) <= GAP_SECONDS) return false;
    if (metresBetween(from, to) > GAP_METRES) return true;
    const before = findStepTo(points, index);
    const after = findStepFrom(points, index + 1);
    return before !== null && after !== null && isLongBend(before, createStep(from, to), after);
  };
  const gapEnds = new Set(mapPairs(points, (from, to, index) => isGap(from, to, index) && to));
  return splitIntoRuns(points, (point) => !gapEnds.has(point));
}

/** What a road route of `routeMetres` adds to the straight line of `gap`. 0 if it is implausible. */
export function getExtraRoadMetres(gap: Gap, routeMetres: number): number {
  return routeMetres <= gap.seconds * MAX_ROUTE_MPS ? Math.max(routeMetres - gap.metres, 0) : 0;
}
