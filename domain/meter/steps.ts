import { getDistance, type Point } from './plane.ts';

/** Some phones round timestamps to the whole second. */
export const TIMESTAMP_ERROR_SECONDS = 1;
/** The speed readings at the ends of a longer step say little about its mean speed. */
export const MAX_SPEED_READING_SECONDS = 12;
/** Noise gives a stopped cab up to this speed, by its positions or by its speed readings. */
export const MAX_STOPPED_MPS = 1.5;
/** Ordinary braking and cornering change the velocity by this much between consecutive steps. */
const ALLOWED_VELOCITY_CHANGE_MPS = 5.5;
/** The error of a good fix, which over a short step looks like a velocity change. */
const FIX_ERROR_M = 5;

/** The straight movement between two points. */
export interface Step {
  from: Point;
  to: Point;
  seconds: number;
  metres: number;
  speedMps: number;
  eastMps: number;
  northMps: number;
}

export function getStepSeconds(from: Point, to: Point): number {
  return Math.max(to.seconds - from.seconds, TIMESTAMP_ERROR_SECONDS);
}

export function createStep(from: Point, to: Point): Step {
  const seconds = getStepSeconds(from, to);
  const metres = getDistance(from, to);
  const eastMps = (to.x - from.x) / seconds;
  const northMps = (to.y - from.y) / seconds;
  return { from, to, seconds, metres, speedMps: metres / seconds, eastMps, northMps };
}

export function getVelocityChange(before: Step, after: Step): number {
  return Math.sqrt((after.eastMps - before.eastMps) ** 2 + (after.northMps - before.northMps) ** 2);
}

export function getAllowedVelocityChange(before: Step, after: Step): number {
  return ALLOWED_VELOCITY_CHANGE_MPS + FIX_ERROR_M / before.seconds + FIX_ERROR_M / after.seconds;
}

/** The change of direction from `before` to `after`, in radians, positive to the left. */
export function getTurnAngle(before: Step, after: Step): number {
  return Math.atan2(
    before.eastMps * after.northMps - before.northMps * after.eastMps,
    before.eastMps * after.eastMps + before.northMps * after.northMps,
  );
}

/** Over a shorter time, noise dominates a step's direction and speed. */
const MIN_RELIABLE_SECONDS = 3;
/** Covers `MIN_RELIABLE_SECONDS` at two fixes a second, and bounds the search at any rate. */
const MAX_SEARCHED_POINT_COUNT = 8;

/** The shortest reliable step that ends at `points[index]`, or null if there is none. */
export function findStepTo(points: readonly Point[], index: number): Step | null {
  const start = Math.max(index - MAX_SEARCHED_POINT_COUNT, 0);
  const [to, ...earlier] = points.slice(start, index + 1).reverse();
  const from = to && earlier.find(({ seconds }) => to.seconds - seconds >= MIN_RELIABLE_SECONDS);
  return from ? createStep(from, to) : null;
}

/** The shortest reliable step that starts at `points[index]`, or null if there is none. */
export function findStepFrom(points: readonly Point[], index: number): Step | null {
  const [from, ...later] = points.slice(index, index + MAX_SEARCHED_POINT_COUNT + 1);
  const to = from && later.find(({ seconds }) => seconds - from.seconds >= MIN_RELIABLE_SECONDS);
  return to ? createStep(from, to) : null;
}
