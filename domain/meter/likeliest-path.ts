import { createPenaltyFunction, createSkipCheck } from './penalties.ts';
import type { Point } from './plane.ts';
import { computeRewards } from './rewards.ts';
import { sum } from './series.ts';
import { createStep, getVelocityChange } from './steps.ts';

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

/** Whether `next` lies where the path's last velocity leads. */
function isPredicted(next: Point, { last, previous }: Path): boolean {
  if (!previous || next.seconds - last.seconds > MAX_PREDICTION_SECONDS) return false;
  const before = createStep(previous.last, last);
  return getVelocityChange(before, createStep(last, next)) < MAX_PREDICTION_ERROR * before.speedMps;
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
  const canSkip = createSkipCheck(points);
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
      const isAdjacent = previous.last === points[index - 1];
      if (!isAdjacent && !canSkip(previous.last, point)) continue;
      const isTrusted = isAdjacent || isPredicted(point, previous);
      const gain = isTrusted ? reward : reward * AFTER_SKIP_WEIGHT;
      const score =
        previous.score + gain - getPenalty(previous.previous?.last, previous.last, point);
      insertByScore(beam, { last: point, previous, score }, BEAM_WIDTH);
    }

    const [top] = beam;
    insertByScore(best, { ...top, score: top.score - earlyEndPenalty }, 1);
    const next = points[index + 1];
    if (
      next &&
      (getPenalty(top.previous?.last, point, next) > 0 || (rewards[index + 1] ?? 0) < reward / 2)
    ) {
      insertByScore(beforeDiscontinuity, top, MAX_DISCONTINUITY_COUNT);
    }
    recent.unshift(...beam);
    recent.splice(LOOKBACK_FIX_COUNT * BEAM_WIDTH);
  });
  return listPoints(best[0] ?? null);
}
