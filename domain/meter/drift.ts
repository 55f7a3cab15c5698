import { listBacktracks } from './backtrack.ts';
import { estimateDrivingJitter, estimateJitter } from './jitter.ts';
import { getCentroid, getDistance, type Point } from './plane.ts';
import { listDrivenLines, PARKED_RADIUS_M, type Segment } from './segments.ts';
import { splitIntoRuns, sum } from './series.ts';
import { simplifyLine } from './simplify.ts';
import { averageNeighbours, removeJitter } from './smoothing.ts';
import { findStepFrom, findStepTo, getTurnAngle } from './steps.ts';

/** Averaging leaves about this many standard deviations of the noise. */
const RESIDUAL_DEVIATIONS = 2.5;
/** A cab that stays within `PARKED_RADIUS_M` of one fix for this long is parked. */
const PARKED_SECONDS = 60;
/** Drift seldom exceeds this many times the square root of its summed backtrack. */
const DRIFT_PER_ROOT_BACKTRACK = 5;
/** A stop is collapsed to its centroid, so its drift counts only up to about `PARKED_RADIUS_M`. */
const MAX_PARKED_BACKTRACK = 18;
/** A wider deviation was driven. */
const MAX_DRIFT_M = 80;
/** A receiver that reads this speed is within `MAX_MOVING_ERROR_RATIO` times its own accuracy. */
const MIN_MOVING_MPS = 0.7;
const MAX_MOVING_ERROR_RATIO = 3;
/** A receiver takes this long to converge on the road again once the cab moves off. */
const RECOVERY_SECONDS = 5;
/** Sharper than any street corner. */
const MIN_U_TURN_RADIANS = (2 / 3) * Math.PI;

interface SlowPoint extends Point {
  /** How much of the step to this point the next step reverses, in square metres. */
  backtrack: number;
}

function sumBacktrack(points: readonly SlowPoint[]): number {
  return sum(points.map(({ backtrack }) => backtrack));
}

function getMaxDrift({ reportedSpeedMps, accuracyM }: Point): number {
  if (reportedSpeedMps < MIN_MOVING_MPS || accuracyM === 0) return MAX_DRIFT_M;
  return Math.min(MAX_MOVING_ERROR_RATIO * accuracyM, MAX_DRIFT_M);
}

/**
 * Drift reverses direction often and cabs seldom do, so backtrack measures the drift's extent. Only
 * the `points` near `vertex` count: drift does not accumulate from one stop of a queue to the next.
 */
function estimateDriftRadius(points: readonly SlowPoint[], vertex: Point): number {
  const nearby = points.filter((point) => getDistance(point, vertex) <= MAX_DRIFT_M);
  return Math.min(DRIFT_PER_ROOT_BACKTRACK * Math.sqrt(sumBacktrack(nearby)), getMaxDrift(vertex));
}

/** Adds each point's backtrack, and replaces the points of each stop with their centroid. */
function collapseStops(averaged: readonly Point[]): SlowPoint[] {
  const backtracks = listBacktracks(averaged);
  const points = averaged.map((point, index) => ({
    ...point,
    backtrack: backtracks[index - 1] ?? 0,
  }));
  const runs = splitIntoRuns(
    points,
    (point, [first]) => getDistance(first, point) <= PARKED_RADIUS_M,
  );
  return runs.flatMap((run) => {
    const isParked = run.some(({ seconds }) => seconds - run[0].seconds >= PARKED_SECONDS);
    if (!isParked) return run;
    return [{ ...getCentroid(run), backtrack: Math.min(sumBacktrack(run), MAX_PARKED_BACKTRACK) }];
  });
}

/** Whether the cab leaves the slow `segments[index]` in the direction that it came from. */
function isUTurn(segments: readonly Segment[], index: number): boolean {
  const [before, after] = [segments[index - 1]?.points ?? [], segments[index + 1]?.points ?? []];
  const [arrival, exit] = [findStepTo(before, before.length - 1), findStepFrom(after, 0)];
  return (
    arrival !== null && exit !== null && Math.abs(getTurnAngle(arrival, exit)) > MIN_U_TURN_RADIANS
  );
}

/** The largest reversal is the U-turn itself, so it counts as no more drift than a stop does. */
function discountUTurn(points: SlowPoint[]): SlowPoint[] {
  const apex = points.reduce((one, other) => (other.backtrack > one.backtrack ? other : one));
  const backtrack = Math.min(apex.backtrack, MAX_PARKED_BACKTRACK);
  return points.map((point) => (point === apex ? { ...point, backtrack } : point));
}

/** `departure` holds the first driven points after `slow`, and is empty at the end of the track. */
function simplifySlowSegment(
  slow: Point[],
  departure: readonly Point[],
  hasUTurn: boolean,
): Point[] {
  const jitterM = estimateJitter([slow]);
  const collapsed = collapseStops(averageNeighbours(slow, jitterM));
  const points = (hasUTurn ? discountUTurn(collapsed) : collapsed).concat(
    departure.map((point) => ({ ...point, backtrack: 0 })),
  );
  const line = simplifyLine(points, (between, furthest) =>
    Math.max(estimateDriftRadius(between, furthest), RESIDUAL_DEVIATIONS * jitterM),
  );
  const [lastVertex, end] = line.slice(-2);
  if (departure.length > 0 || !lastVertex || !end) return line;
  const endRadiusM = estimateDriftRadius(points.slice(points.indexOf(lastVertex)), end);
  return getDistance(lastVertex, end) <= endRadiusM ? line.slice(0, -1) : line;
}

/** Where the cab was parked or crawling, keeps only the vertices that drift cannot explain. */
export function removeDrift(segments: readonly Segment[]): Point[] {
  const jitterM = estimateDrivingJitter(listDrivenLines(segments));
  const uTurns = new Set(
    segments.filter(({ isSlow }, index) => isSlow && isUTurn(segments, index)),
  );
  return splitIntoRuns(segments, ({ isSlow }) => !isSlow).flatMap(([first, second]) => {
    if (!first.isSlow) return removeJitter(first.points, jitterM);
    const driven = second?.points ?? [];
    const recoveredAt = (driven[0]?.seconds ?? 0) + RECOVERY_SECONDS;
    const departure = driven.filter(({ seconds }) => seconds < recoveredAt);
    const rest = removeJitter(driven.slice(departure.length), jitterM);
    const averagedDeparture = averageNeighbours(departure, jitterM);
    return simplifySlowSegment(first.points, averagedDeparture, uTurns.has(first)).concat(rest);
  });
}

/** Whether all of `points`, however few, lie within the parked radius of the first. */
export function isStationaryTrack(points: readonly Point[]): boolean {
  const [first] = points;
  return !first || points.every((point) => getDistance(first, point) <= PARKED_RADIUS_M);
}
