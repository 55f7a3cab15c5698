import type { Point } from './plane.ts';
import { quantile } from './series.ts';

/** A working phone's reported accuracy varies by this factor. */
const NORMAL_ACCURACY_RATIO = 2;
/** A phone in the open reports up to this accuracy. */
export const GOOD_ACCURACY_M = 8;
/** A long stop between buildings can hold most of a trip's fixes, so the best ones set the norm. */
const BEST_FRACTION = 0.15;
/** Fixes this many times less accurate than those on both sides are reflections. */
const REFLECTION_RATIO = 2;
/** Removing a longer run would lose more of the road than its error adds. */
const REFLECTION_FIX_COUNTS = [1, 2];
const MAX_BRIDGED_SECONDS = 20;

/** The worst accuracy that is normal for the phone which took `points`. */
export function getNormalAccuracyLimit(points: readonly Point[]): number {
  const accuracies = points.map(({ accuracyM }) => accuracyM);
  // Rounded so that a new fix seldom changes it, which would invalidate the search's cache.
  const bestM = Math.round(quantile(accuracies, BEST_FRACTION));
  return Math.max(NORMAL_ACCURACY_RATIO * bestM, GOOD_ACCURACY_M);
}

/** The points from `start` up to `end`, if all are much less accurate than their two neighbours. */
function findInaccurateRun(points: readonly Point[], start: number, end: number): Point[] {
  const [before, after] = [points[start - 1], points[end]];
  if (!before || !after || after.seconds - before.seconds > MAX_BRIDGED_SECONDS) return [];
  const adjacentAccuracyM = Math.max(before.accuracyM, after.accuracyM);
  const limitM = Math.max(REFLECTION_RATIO * adjacentAccuracyM, GOOD_ACCURACY_M);
  const run = points.slice(start, end);
  return run.every(({ accuracyM }) => accuracyM > limitM) ? run : [];
}

/** Removes the brief runs that the receiver itself reports as inaccurate. */
export function removeInaccurateRuns(points: readonly Point[]): Point[] {
  const inaccurate = new Set(
    REFLECTION_FIX_COUNTS.flatMap((count) =>
      points.flatMap((_, start) => findInaccurateRun(points, start, start + count)),
    ),
  );
  return points.filter((point) => !inaccurate.has(point));
}
