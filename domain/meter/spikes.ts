import { PARKED_RADIUS_M, type Point } from './plane.ts';
import { mapPairs } from './series.ts';
import { createStep, getTurnAngle, type Step } from './steps.ts';

const MIN_REVERSAL_RADIANS = (3 / 4) * Math.PI;
/** A cab that approaches a real U-turn, or leaves it, already moves this fast in its direction. */
const MIN_APPROACH_MPS = 2;

/** Whether `outer` moves in the direction of the adjacent `step`, at half its speed or more. */
function isAligned(outer: Step, step: Step): boolean {
  const approachMps = outer.speedMps * Math.cos(getTurnAngle(outer, step));
  return approachMps >= Math.max(MIN_APPROACH_MPS, step.speedMps / 2);
}

function isSpike([before, outward, inward, after]: readonly Step[]): boolean {
  if (!before || !outward || !inward || !after) return false;
  return (
    Math.min(outward.metres, inward.metres) > PARKED_RADIUS_M &&
    Math.abs(getTurnAngle(outward, inward)) > MIN_REVERSAL_RADIANS &&
    !isAligned(before, outward) &&
    !isAligned(after, inward)
  );
}

/**
 * Removes each point that the track goes out to and straight back from, unlike a U-turn. Beside a
 * stop or missing fixes, such a spike needs too little acceleration for the path search to drop it.
 */
export function removeLoneSpikes(points: readonly Point[]): Point[] {
  const steps = mapPairs(points, createStep);
  return points.filter((_, index) => index < 2 || !isSpike(steps.slice(index - 2, index + 2)));
}
