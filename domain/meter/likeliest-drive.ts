import { creditsOf } from './credit.ts';
import { apart, type Point } from './plane.ts';
import { TOP_SPEED_MPS } from './rejections.ts';
import { mapPairs, median } from './series.ts';

/** Ordinary braking and cornering change the velocity by this much from one hop to the next. */
const FREE_SWERVE_MPS = 6;
/** A good fix is this far off, which over a short hop looks like a change of velocity. */
const FIX_ERROR_M = 5;
/** Some phones stamp fixes to the whole second. */
const TIMESTAMP_ERROR_SECONDS = 1;
/** A track that holds over 144 km/h changes velocity too much at every bend to be judged by it. */
const FASTEST_JUDGED_PACE_MPS = 40;
/** A drive may skip this many fixes anywhere, and any number after a break. */
const RECENT_FIXES = 8;
const BREAKS_REMEMBERED = 6;
/** The runner-up is kept because a bad fix shows its full cost only two fixes later. */
const DRIVES_PER_FIX = 2;

/** One account of where the cab went, as a list linked backwards from its last point. */
interface Drive {
  last: Point;
  before: Drive | null;
  /** The credit of its points, less its swerves. */
  score: number;
}

/** The change of velocity, beyond the ordinary, that it takes to go on to a point. */
function swerveTo(next: Point, { last, before }: Drive): number {
  if (!before) return 0;
  const secondsIn = Math.max(last.seconds - before.last.seconds, TIMESTAMP_ERROR_SECONDS);
  const secondsOut = Math.max(next.seconds - last.seconds, TIMESTAMP_ERROR_SECONDS);
  const east = (next.x - last.x) / secondsOut - (last.x - before.last.x) / secondsIn;
  const north = (next.y - last.y) / secondsOut - (last.y - before.last.y) / secondsIn;
  const free = FREE_SWERVE_MPS + FIX_ERROR_M / secondsIn + FIX_ERROR_M / secondsOut;
  return Math.max(Math.sqrt(east ** 2 + north ** 2) - free, 0);
}

type Cost = (next: Point, drive: Drive) => number;

function costFor(points: readonly Point[]): Cost {
  const speeds = mapPairs(points, (from, to) => apart(from, to) / (to.seconds - from.seconds));
  const pace = median(speeds.filter((speed) => speed > 0 && speed <= TOP_SPEED_MPS));
  return (next, drive) => {
    const seconds = next.seconds - drive.last.seconds + TIMESTAMP_ERROR_SECONDS;
    if (apart(drive.last, next) > TOP_SPEED_MPS * seconds) return Infinity;
    return pace > FASTEST_JUDGED_PACE_MPS ? 0 : swerveTo(next, drive);
  };
}

/** Puts a drive in its place in a ranking, best first, that holds only so many. */
function rank(ranking: Drive[], drive: Drive, places: number): void {
  if (drive.score <= (ranking[places - 1]?.score ?? -Infinity)) return;
  const place = ranking.findIndex(({ score }) => score < drive.score);
  ranking.splice(place < 0 ? ranking.length : place, 0, drive);
  if (ranking.length > places) ranking.pop();
}

function pointsOf(drive: Drive | null): Point[] {
  const points: Point[] = [];
  for (let link = drive; link; link = link.before) points.push(link.last);
  return points.reverse();
}

/**
 * The points that make the most believable drive: as many as possible, with the least swerving.
 * Leaving out a spike saves the swerves to it and back, while leaving out the tip of a real U-turn
 * saves nothing, since the cab must still turn round. No fix is trusted first, the first included.
 */
export function likeliestDrive(points: readonly Point[]): Point[] {
  const credits = creditsOf(points);
  const cost = costFor(points);
  const recent: Drive[] = [];
  const broken: Drive[] = [];
  const best: Drive[] = [];
  points.forEach((point, index) => {
    const credit = credits[index] ?? 0;
    const endingHere: Drive[] = [{ last: point, before: null, score: credit }];
    for (const before of recent.concat(broken.filter((drive) => !recent.includes(drive)))) {
      const score = before.score + credit - cost(point, before);
      rank(endingHere, { last: point, before, score }, DRIVES_PER_FIX);
    }
    const next = points[index + 1];
    const [leader] = endingHere;
    if (leader) rank(best, leader, 1);
    if (leader && next && cost(next, leader) > 0) rank(broken, leader, BREAKS_REMEMBERED);
    recent.unshift(...endingHere);
    recent.splice(RECENT_FIXES * DRIVES_PER_FIX);
  });
  return pointsOf(best[0] ?? null);
}
