import { findNearestOnSegment } from '../projection.ts';
import { getNormalAccuracyLimit } from './accuracy.ts';
import {
  getDistance,
  getPathLength,
  hasSpeedReading,
  interpolatePosition,
  PARKED_RADIUS_M,
  type Point,
} from './plane.ts';
import { mapPairs, mean, splitIntoRuns, sum } from './series.ts';

/** A phone understates the error of a reflection by up to this factor. */
const MAX_ERROR_RATIO = 6;
/** The same factor at a track's end with no speed readings, where the run may be real driving. */
const MAX_END_ERROR_RATIO = 2;
/** Removing a run at a track's end loses at most this distance. */
const MAX_END_ERROR_M = 100;
/** A road's path length through a point is seldom this many times the straight line. */
const MIN_DETOUR_RATIO = 2;
const MIN_SPEED_READING_FRACTION = 0.7;
/** The distance that the speed readings give may be this much too long. */
const SPEED_READING_ERROR_M = 20;

/** Inaccurate `points` between two accurate ones. At an end of the track, `from` is also `to`. */
interface InaccurateRun {
  from: Point;
  points: readonly Point[];
  to: Point;
}

function isWithinError({ from, points, to }: InaccurateRun, errorRatio: number): boolean {
  const maxErrorM = from === to ? MAX_END_ERROR_M : Infinity;
  return points.every((point) => {
    const errorM = getDistance(point, findNearestOnSegment(point, from, to));
    return errorM < Math.min(errorRatio * point.accuracyM, maxErrorM);
  });
}

function isDetour({ from, points, to }: InaccurateRun): boolean {
  const minDetourM = MIN_DETOUR_RATIO * getDistance(from, to);
  return points.some((point) => getDistance(from, point) + getDistance(point, to) > minDetourM);
}

/** The length of `track` by the phone's speed readings, or null if it has too few. */
function getReportedMetres(track: readonly Point[]): number | null {
  const speeds = track.filter(hasSpeedReading).map((point) => point.reportedSpeedMps);
  if (speeds.length <= MIN_SPEED_READING_FRACTION * track.length) return null;
  return mean(speeds) * sum(mapPairs(track, (from, to) => to.seconds - from.seconds));
}

/** `track` is the points of `run` with the accurate ones beside them. */
function isExcursion(run: InaccurateRun, track: readonly Point[]): boolean {
  const straightM = getDistance(run.from, run.to);
  if (getPathLength(track) < straightM + PARKED_RADIUS_M) return false;
  if (!isWithinError(run, MAX_ERROR_RATIO)) return false;
  const reportedM = getReportedMetres(track);
  // Android reports an unknown speed as 0, which gives less than even the straight line.
  if (reportedM !== null && reportedM + SPEED_READING_ERROR_M > straightM / 2)
    return reportedM < straightM + SPEED_READING_ERROR_M;
  return run.from === run.to ? isWithinError(run, MAX_END_ERROR_RATIO) : isDetour(run);
}

/** Removing the points instead would leave a gap, which a router could bridge with a detour. */
function straightenRun({ from, points, to }: InaccurateRun): Point[] {
  if (from === to) return [];
  return points.map((point) => {
    const fraction = (point.seconds - from.seconds) / (to.seconds - from.seconds);
    return { ...point, ...interpolatePosition(from, to, fraction) };
  });
}

/** Straightens each run that the phone reports as inaccurate, unless the cab seems to have driven it. */
export function straightenExcursions(points: readonly Point[]): Point[] {
  const normalAccuracyM = getNormalAccuracyLimit(points);
  const isAccurate = (point: Point): boolean => point.accuracyM <= normalAccuracyM;
  const runs = splitIntoRuns(points, (point, [first]) => isAccurate(point) === isAccurate(first));
  return runs.flatMap((runPoints, index) => {
    // A lone accurate point may itself be the outlier.
    if (runs[index - 1]?.length === 1 || runs[index + 1]?.length === 1) return runPoints;
    const [before, after] = [runs[index - 1]?.at(-1), runs[index + 1]?.[0]];
    const [from, to] = [before ?? after, after ?? before];
    if (isAccurate(runPoints[0]) || !from || !to) return runPoints;
    const run = { from, points: runPoints, to };
    const track = [before, ...runPoints, after].filter((point) => point !== undefined);
    return isExcursion(run, track) ? straightenRun(run) : runPoints;
  });
}
