import type { Point } from './plane.ts';
import { mapPairs, mapTriples } from './series.ts';
import { createStep, getVelocityChange, type Step } from './steps.ts';

/** Braking or cornering can put a fix this far from where the adjacent steps predict. */
const MIN_JUMP_M = 40;
const MIN_JUMP_MPS = 10;
/** Removing a longer run would lose more distance than its two jumps add. */
const MAX_RUN_SECONDS = 60;

interface Jump {
  step: Step;
  /** The index of `step.to` in the track. */
  index: number;
  eastM: number;
  northM: number;
  metres: number;
  isSpeedSpike: boolean;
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
  return { step, index: beforeIndex + 2, eastM, northM, metres, isSpeedSpike };
}

function isReversedBy(away: Jump, back: Jump): boolean {
  const residualM = Math.hypot(away.eastM + back.eastM, away.northM + back.northM);
  return (
    (away.isSpeedSpike || back.isSpeedSpike) &&
    back.step.to.seconds - away.step.to.seconds <= MAX_RUN_SECONDS &&
    residualM < Math.max(away.metres, back.metres) / 2
  );
}

/** Removes the points between a jump off the road and the opposite jump back. */
export function removeDisplacedRuns(points: readonly Point[]): Point[] {
  const steps = mapPairs(points, createStep);
  const jumps = mapTriples(steps, detectJump).filter((jump) => jump !== null);
  const runs = mapPairs(jumps, (away, back) =>
    isReversedBy(away, back) ? points.slice(away.index, back.index) : [],
  );
  // The good run between two displaced runs also has a jump at each end, but it is the longer one.
  const displaced = new Set(
    runs.flatMap((run, index) => {
      const adjacentLengths = [runs[index - 1], runs[index + 1]].map(
        (adjacent) => adjacent?.length || Infinity,
      );
      return run.length < Math.min(...adjacentLengths) ? run : [];
    }),
  );
  return points.filter((point) => !displaced.has(point));
}
