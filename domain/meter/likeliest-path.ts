import { getDistance, type Point } from './plane.ts';
import { MAX_SPEED_MPS } from './rejections.ts';
import { computeRewards } from './rewards.ts';
import { mapPairs, median, sum } from './series.ts';
import {
  createStep,
  getAllowedVelocityChange,
  getVelocityChange,
  TIMESTAMP_ERROR_SECONDS,
} from './steps.ts';

/** Above a median of 144 km/h every bend exceeds the allowed change, so no penalty applies. */
const MAX_PENALISED_SPEED_MPS = 40;
/** Outliers come in runs, so the first fix after skipped ones gets only this much of its reward. */
const AFTER_SKIP_WEIGHT = 0.3;
/** It keeps its full reward if it changes the path's velocity by less than this fraction. */
const MAX_PREDICTION_ERROR = 0.3;
/** Over a longer skip, an outlier may match the path's velocity by chance. */
const MAX_PREDICTION_SECONDS = 15;
/** A path may skip this many fixes anywhere, and any number after a discontinuity. */
const LOOKBACK_FIX_COUNT = 8;
const MAX_DISCONTINUITY_COUNT = 6;
/** Several paths are kept because an outlier shows its full penalty only two fixes later. */
const BEAM_WIDTH = 4;

/** A candidate path, as a list linked backwards from its last point. */
interface Path {
  last: Point;
  previous: Path | null;
  /** The rewards of its points minus its penalties. */
  score: number;
}

type GetPenalty = (next: Point, path: Path) => number;

/** The velocity change, above the allowed amount, that extending the path to `next` implies. */
function getExcessVelocityChange(next: Point, { last, previous }: Path): number {
  if (!previous) return 0;
  const before = createStep(previous.last, last);
  const after = createStep(last, next);
  const allowed = getAllowedVelocityChange(before, after);
  const velocityChange = getVelocityChange(before, after);
  if (velocityChange <= allowed) return 0;
  // Cabs change direction more abruptly than speed, so a change of speed is counted again.
  const speedChange = Math.abs(after.speedMps - before.speedMps);
  return velocityChange - allowed + Math.max(speedChange - allowed, 0);
}

/** Whether `next` lies where the path's last velocity leads. */
function isPredicted(next: Point, { last, previous }: Path): boolean {
  if (!previous || next.seconds - last.seconds > MAX_PREDICTION_SECONDS) return false;
  const before = createStep(previous.last, last);
  return getVelocityChange(before, createStep(last, next)) < MAX_PREDICTION_ERROR * before.speedMps;
}

function createPenaltyFunction(points: readonly Point[]): GetPenalty {
  const speeds = mapPairs(
    points,
    (from, to) => getDistance(from, to) / (to.seconds - from.seconds),
  );
  const medianSpeed = median(speeds.filter((speed) => speed > 0 && speed <= MAX_SPEED_MPS));
  return (next, path) => {
    const seconds = next.seconds - path.last.seconds + TIMESTAMP_ERROR_SECONDS;
    if (getDistance(path.last, next) > MAX_SPEED_MPS * seconds) return Infinity;
    return medianSpeed > MAX_PENALISED_SPEED_MPS ? 0 : getExcessVelocityChange(next, path);
  };
}

/** Inserts `path` into `ranking`, which is sorted by descending score and holds `capacity` paths. */
function insertByScore(ranking: Path[], path: Path, capacity: number): void {
  if (path.score <= (ranking[capacity - 1]?.score ?? -Infinity)) return;
  const index = ranking.findIndex(({ score }) => score < path.score);
  ranking.splice(index < 0 ? ranking.length : index, 0, path);
  if (ranking.length > capacity) ranking.pop();
}

function listPoints(path: Path | null): Point[] {
  const points: Point[] = [];
  for (let node = path; node; node = node.previous) points.push(node.last);
  return points.reverse();
}

/**
 * Beam search for the subsequence of `points` that keeps the most points with the least implausible
 * acceleration. Dropping a spike saves the penalty out and back, while dropping the apex of a real
 * U-turn saves nothing, since the cab must still turn round. Even the first fix may be dropped.
 */
export function findLikeliestPath(points: readonly Point[]): Point[] {
  const rewards = computeRewards(points);
  const getPenalty = createPenaltyFunction(points);
  const recent: Path[] = [];
  const beforeDiscontinuity: Path[] = [];
  const best: Path[] = [];
  // Skipping interior points only cuts a corner, but skipping an end loses distance, so it also
  // costs their rewards. The first and last fixes are the most often stale, and are exempt.
  const endPenalties = rewards.slice(1, -1);
  let lateStartPenalty = 0;
  let earlyEndPenalty = sum(endPenalties);

  points.forEach((point, index) => {
    const reward = rewards[index] ?? 0;
    lateStartPenalty += endPenalties[index - 2] ?? 0;
    earlyEndPenalty -= endPenalties[index - 1] ?? 0;
    const beam: [Path, ...Path[]] = [
      { last: point, previous: null, score: reward - lateStartPenalty },
    ];
    const candidates = recent.concat(beforeDiscontinuity.filter((path) => !recent.includes(path)));
    for (const previous of candidates) {
      // Even with the full reward and no penalty, this path would not enter the beam.
      if (previous.score + reward <= (beam[BEAM_WIDTH - 1]?.score ?? -Infinity)) continue;
      const isTrusted = previous.last === points[index - 1] || isPredicted(point, previous);
      const gain = isTrusted ? reward : reward * AFTER_SKIP_WEIGHT;
      const score = previous.score + gain - getPenalty(point, previous);
      insertByScore(beam, { last: point, previous, score }, BEAM_WIDTH);
    }

    const [top] = beam;
    insertByScore(best, { ...top, score: top.score - earlyEndPenalty }, 1);
    const next = points[index + 1];
    if (next && (getPenalty(next, top) > 0 || (rewards[index + 1] ?? 0) < reward / 2)) {
      insertByScore(beforeDiscontinuity, top, MAX_DISCONTINUITY_COUNT);
    }
    recent.unshift(...beam);
    recent.splice(LOOKBACK_FIX_COUNT * BEAM_WIDTH);
  });
  return listPoints(best[0] ?? null);
}
