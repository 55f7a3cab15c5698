import type { Point } from './plane.ts';
import { splitByPosition } from './repeats.ts';
import { mapPairs } from './series.ts';
import { createStep, getAllowedVelocityChange, getVelocityChange, type Step } from './steps.ts';

/** In a longer step a cab can reach any ordinary speed, so the step is no jump. */
const MAX_JUMP_SECONDS = 15;
/** Older fixes no longer confirm a position. */
const MAX_CONFIRMING_SECONDS = 15;
/** A stale first position is seldom repeated for longer. */
const MAX_STALE_START_SECONDS = 15;
/** While its receiver was frozen, the cab was at most this much faster than just afterwards. */
const MAX_FROZEN_SPEED_RATIO = 1.3;

function isSmooth(before: Step, after: Step): boolean {
  return getVelocityChange(before, after) <= getAllowedVelocityChange(before, after);
}

/** Whether the track leaves `points[index]` with a jump, and then continues smoothly. */
function isLeftByJump(points: readonly Point[], index: number): boolean {
  const [first, second, third] = mapPairs(points.slice(index, index + 4), createStep);
  if (!first || !second || !third || first.seconds > MAX_JUMP_SECONDS) return false;
  // A cab that really stopped may turn sharply as it drives off.
  if (first.from.isReportedStationary && first.speedMps <= second.speedMps) return false;
  return !isSmooth(first, second) && isSmooth(second, third);
}

/** Whether recent fixes lead to `points[index]` with no sudden gain of speed. */
function isConfirmed(points: readonly Point[], index: number): boolean {
  const [before, arrival] = mapPairs(points.slice(Math.max(index - 2, 0), index + 1), createStep);
  if (!before || !arrival || arrival.seconds >= MAX_CONFIRMING_SECONDS) return false;
  return arrival.speedMps - before.speedMps <= getAllowedVelocityChange(before, arrival);
}

/** Whether the track continues smoothly from `points[index]` once one repeat of it is skipped. */
function isReportedTwice(points: readonly Point[], index: number): boolean {
  const withoutRepeat = points.slice(index, index + 4).filter((_, offset) => offset !== 1);
  const [first, second] = mapPairs(withoutRepeat, createStep);
  return first !== undefined && second !== undefined && first.metres > 0 && isSmooth(first, second);
}

/** Whether the cab had time to drive from the track's first point to `points[index]`. */
function isReachableFromStart(points: readonly Point[], index: number): boolean {
  const track = [...points.slice(0, 1), ...points.slice(index, index + 4)];
  const [frozen, ...later] = mapPairs(track, createStep);
  if (!frozen || frozen.seconds <= MAX_STALE_START_SECONDS) return false;
  return later.some(({ speedMps }) => frozen.speedMps <= MAX_FROZEN_SPEED_RATIO * speedMps);
}

/**
 * Removes the positions that a frozen receiver repeated. A parked cab repeats its position too, but
 * then drives off, whereas a frozen receiver jumps to where the cab now is.
 */
export function removeFrozenRuns(points: readonly Point[]): Point[] {
  let nextIndex = 0;
  return splitByPosition(points).flatMap((run) => {
    const firstIndex = nextIndex;
    nextIndex += run.length;
    if (run.length === 1 || !isLeftByJump(points, nextIndex - 1)) return run;
    if (firstIndex === 0 && isReachableFromStart(points, nextIndex)) return [run[0]];
    return isConfirmed(points, firstIndex) || isReportedTwice(points, firstIndex) ? [run[0]] : [];
  });
}
