import { apart, centreOf, type Point } from './plane.ts';
import { mapTriples, median, runsOf, sum } from './series.ts';
import { straighten } from './straighten.ts';
import { stretchesOf } from './stretches.ts';

/** Long enough to average noise away, short enough to follow a crawl round a corner. */
const BLEND_SECONDS = 20;
/** Two fixes within this many standard deviations of noise may be the same place. */
const BLEND_DEVIATIONS = 5;
/** Noise of one metre puts a fix this far from midway between its neighbours, at the median. */
const MEDIAN_KINK_PER_METRE = 1.44;
/** A cab that stays this near one fix for this long is parked, whatever shape its fixes draw. */
const PARKED_REACH_M = 21;
const PARKED_SECONDS = 60;
/** Drift seldom strays further than this many times the root of its summed backtracking. */
const REACH_PER_BACKTRACK = 5;
/** A detour wider than this was driven. */
const WIDEST_DRIFT_M = 80;
/** A receiver takes this long to find the road again once the cab moves off. */
const RECOVERY_SECONDS = 5;

interface Place extends Point {
  /** How much of the way here was undone straight after, in square metres. Cabs seldom do that. */
  backtrack: number;
}

function kinkAt(before: Point, point: Point, after: Point): number {
  return Math.hypot(point.x - (before.x + after.x) / 2, point.y - (before.y + after.y) / 2);
}

/** Averages fixes that differ only by noise. Clean fixes are left as they are. */
function blend(points: readonly Point[]): Point[] {
  const noiseM = median(mapTriples(points, kinkAt)) / MEDIAN_KINK_PER_METRE;
  return runsOf(
    points,
    (point, [first]) =>
      point.seconds - first.seconds < BLEND_SECONDS &&
      apart(first, point) <= BLEND_DEVIATIONS * noiseM,
  ).map(centreOf);
}

function backtrackAt(before: Point, point: Point, after: Point): number {
  const onward =
    (point.x - before.x) * (after.x - point.x) + (point.y - before.y) * (after.y - point.y);
  // A random step undoes a quarter of its own square on average.
  const admitted = before.saysStill && point.saysStill ? apart(before, point) ** 2 / 4 : 0;
  return Math.max(-onward, admitted);
}

function backtrackOf(places: readonly Place[]): number {
  return sum(places.map(({ backtrack }) => backtrack));
}

function reachOfDrift(places: readonly Place[]): number {
  return Math.min(REACH_PER_BACKTRACK * Math.sqrt(backtrackOf(places)), WIDEST_DRIFT_M);
}

/** The places that a slow cab passed through, with one for each time that it parked. */
function placesOf(points: readonly Point[]): Place[] {
  const blended = blend(points);
  const backtracks = mapTriples(blended, backtrackAt);
  const places = blended.map((point, index) => ({
    ...point,
    backtrack: backtracks[index - 1] ?? 0,
  }));
  return runsOf(places, (place, [first]) => apart(first, place) <= PARKED_REACH_M).flatMap(
    (run) => {
      const isParked = run.some(({ seconds }) => seconds - run[0].seconds >= PARKED_SECONDS);
      return isParked ? [{ ...centreOf(run), backtrack: backtrackOf(run) }] : run;
    },
  );
}

/** The line from where a cab slowed to where it is seen driving on, if it ever is. */
function settle(slow: readonly Point[], movingOff: readonly Point[]): Point[] {
  const places = placesOf(slow).concat(movingOff.map((point) => ({ ...point, backtrack: 0 })));
  const line = straighten(places, reachOfDrift);
  const [lastBend, end] = line.slice(-2);
  if (movingOff.length > 0 || !lastBend || !end) return line;
  const endsAdrift = apart(lastBend, end) <= reachOfDrift(places.slice(places.indexOf(lastBend)));
  return endsAdrift ? line.slice(0, -1) : line;
}

/** Where the cab stood or crawled, keeps only the bends that drift cannot account for. */
export function withoutDrift(points: readonly Point[]): Point[] {
  const stretches = stretchesOf(points);
  return runsOf(stretches, ({ isSlow }) => !isSlow).flatMap(([first, driven]) => {
    if (!first.isSlow) return first.points;
    const onward = driven?.points ?? [];
    const recoveredAt = (onward[0]?.seconds ?? 0) + RECOVERY_SECONDS;
    const movingOff = onward.filter(({ seconds }) => seconds < recoveredAt);
    return settle(first.points, movingOff).concat(onward.slice(movingOff.length));
  });
}

/** Whether a whole track, however brief, is one parked cab. */
export function neverLeft(points: readonly Point[]): boolean {
  const [first] = points;
  return !first || points.every((point) => apart(first, point) <= PARKED_REACH_M);
}
