import { apart, type Point } from './plane.ts';
import { mapPairs, mapTriples, quantile } from './series.ts';
import { straighten } from './straighten.ts';

/** Noise of one metre changes the sideways offset by less than this a quarter of the time. */
const LOWER_QUARTILE_PER_METRE = 0.71;
/** More than this is a road that never stops winding, not noise. */
const MOST_JITTER_M = 5;
/** Nearly all noise stays within this many standard deviations of the road. */
const DEVIATIONS = 2.5;

function leftOfNeighbours(before: Point, point: Point, after: Point): number {
  const area =
    (after.x - before.x) * (point.y - before.y) - (after.y - before.y) * (point.x - before.x);
  return area / (apart(before, after) || 1);
}

/**
 * The standard deviation of the noise from fix to fix, in metres. A road keeps its curve from one
 * fix to the next and noise does not; the lower quartile leaves the corners out.
 */
export function jitterOf(points: readonly Point[]): number {
  const offsets = mapTriples(points, leftOfNeighbours);
  const changes = mapPairs(offsets, (from, to) => Math.abs(to - from));
  return Math.min(quantile(changes, 0.25) / LOWER_QUARTILE_PER_METRE, MOST_JITTER_M);
}

/** Takes out the zigzag of noise, which only ever lengthens a track. */
export function withoutJitter(points: readonly Point[], jitterM: number): Point[] {
  return straighten(points, () => DEVIATIONS * jitterM);
}
