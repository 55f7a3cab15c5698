import { getDistance, getPathLength, type Point } from './plane.ts';
import { mapPairs, mapTriples } from './series.ts';
import { createStep, getVelocityChange, type Step } from './steps.ts';

/** Braking or cornering can put a fix this far from where the adjacent steps predict. */
const MIN_JUMP_M = 40;
const MIN_JUMP_MPS = 10;
/** Removing a longer run would lose more distance than its two jumps add. */
const MAX_RUN_SECONDS = 60;
/** Removing a run this short loses little, even if it was the road. */
const MAX_SPIKE_POINT_COUNT = 2;
/** Reflections pull a receiver no further off the road before it corrects itself. */
const MAX_CORRECTION_M = 150;
/** Before a correction, the points within this many times its length may have drifted. */
const DRIFT_RADIUS_RATIO = 1.6;
/** Drifting away and jumping back adds at most this many times the jump's length. */
const MAX_DRIFT_DETOUR_RATIO = 2;
/** A point this many times more accurate than the last one before a correction had not drifted. */
const MAX_DRIFT_ACCURACY_RATIO = 3;
/** A jump may be an outlier itself, unless this many later points are also far from its start. */
const CONFIRMING_POINT_COUNT = 3;

interface Jump {
  step: Step;
  /** The index of `step.to` in the track. */
  index: number;
  eastM: number;
  northM: number;
  metres: number;
  isSpeedSpike: boolean;
  /** The length of `step` at the speed of the adjacent steps. */
  predictedStepM: number;
}

/** The displacement of `step` that `before` and `after` do not predict, or null if it is small. */
function detectJump(before: Step, step: Step, after: Step, beforeIndex: number): Jump | null {
  const eastM = (step.eastMps - (before.eastMps + after.eastMps) / 2) * step.seconds;
  const northM = (step.northMps - (before.northMps + after.northMps) / 2) * step.seconds;
  const minMps = Math.max(MIN_JUMP_MPS, MIN_JUMP_M / step.seconds);
  const differsFromBoth = [before, after].every((other) => getVelocityChange(step, other) > minMps);
  const metres = Math.hypot(eastM, northM);
  if (!differsFromBoth || metres < minMps * step.seconds) return null;
  const isSpeedSpike = step.speedMps > Math.max(before.speedMps, after.speedMps) + MIN_JUMP_MPS / 2;
  const predictedStepM = ((before.speedMps + after.speedMps) / 2) * step.seconds;
  return { step, index: beforeIndex + 2, eastM, northM, metres, isSpeedSpike, predictedStepM };
}

function isReversedBy(away: Jump, back: Jump): boolean {
  const residualM = Math.hypot(away.eastM + back.eastM, away.northM + back.northM);
  return (
    (away.isSpeedSpike || back.isSpeedSpike) &&
    back.step.to.seconds - away.step.to.seconds <= MAX_RUN_SECONDS &&
    residualM < Math.max(away.metres, back.metres) / 2
  );
}

/** `run` may be the road between two spikes, so its jumps must add more than its removal loses. */
function isWorthRemoving(run: readonly Point[], away: Jump, back: Jump): boolean {
  const predictedM = away.predictedStepM + back.predictedStepM;
  const addedM = away.step.metres + back.step.metres - predictedM;
  const drivenM = getPathLength(run) + predictedM;
  return addedM > drivenM - getDistance(away.step.from, back.step.to);
}

/** The points between a jump off the road and the opposite jump back. */
function findPointsBetweenJumps(points: readonly Point[], jumps: readonly Jump[]): Point[] {
  const runs = mapPairs(jumps, (away, back) =>
    isReversedBy(away, back) ? points.slice(away.index, back.index) : [],
  );
  // The good run between two displaced runs also has a jump at each end, but it is the longer one.
  return runs.flatMap((run, index) => {
    const adjacentLengths = [runs[index - 1], runs[index + 1]].map(
      (adjacent) => adjacent?.length || Infinity,
    );
    if (run.length >= Math.min(...adjacentLengths)) return [];
    const [away, back] = jumps.slice(index, index + 2) as [Jump, Jump];
    return run.length <= MAX_SPIKE_POINT_COUNT || isWorthRemoving(run, away, back) ? run : [];
  });
}

/** Whether `jump` is a short one with no other near it, as when a gradual drift ends. */
function isCorrection(jump: Jump, index: number, jumps: readonly Jump[]): boolean {
  const hasNeighbour = [jumps[index - 1], jumps[index + 1]].some(
    (other) => other && Math.abs(other.step.to.seconds - jump.step.to.seconds) < MAX_RUN_SECONDS,
  );
  return jump.isSpeedSpike && jump.metres <= MAX_CORRECTION_M && !hasNeighbour;
}

function findDriftedPoints(points: readonly Point[], { step, index, metres }: Jump): Point[] {
  // The jump from a repeated position is left to `removeFrozenRuns`.
  if (getDistance(points[index - 2] as Point, step.from) === 0) return [];
  const laterPoints = points.slice(index + 1, index + 1 + CONFIRMING_POINT_COUNT);
  const confirmingPoints = laterPoints.filter(
    (point) => getDistance(point, step.from) > metres / 2,
  );
  if (confirmingPoints.length < CONFIRMING_POINT_COUNT) return [];

  const mayHaveDrifted = (point: Point | undefined): boolean =>
    point !== undefined &&
    point.accuracyM >= step.from.accuracyM / MAX_DRIFT_ACCURACY_RATIO &&
    step.to.seconds - point.seconds <= MAX_RUN_SECONDS &&
    getDistance(point, step.to) <= DRIFT_RADIUS_RATIO * metres;
  const isShortDetour = (startIndex: number): boolean =>
    getPathLength(points.slice(startIndex, index + 1)) <=
    getDistance(points[startIndex] as Point, step.to) + MAX_DRIFT_DETOUR_RATIO * metres;
  let firstIndex = index;
  while (mayHaveDrifted(points[firstIndex - 1]) && isShortDetour(firstIndex - 1)) firstIndex--;
  return points.slice(firstIndex + 1, index);
}

/** Removes the points that left the road, by a jump or gradually, before a jump back onto it. */
export function removeDisplacedRuns(points: readonly Point[]): Point[] {
  const steps = mapPairs(points, createStep);
  const jumps = mapTriples(steps, detectJump).filter((jump) => jump !== null);
  const displaced = new Set([
    ...findPointsBetweenJumps(points, jumps),
    ...jumps.filter(isCorrection).flatMap((jump) => findDriftedPoints(points, jump)),
  ]);
  return points.filter((point) => !displaced.has(point));
}
