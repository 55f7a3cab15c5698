import { getMeanReportedSpeed, PARKED_RADIUS_M, type Point } from './plane.ts';
import { mapPairs } from './series.ts';
import { createStep, getTurnAngle, type Step } from './steps.ts';

const MIN_REVERSAL_RADIANS = (3 / 4) * Math.PI;
/** A cab that approaches a real U-turn, or leaves it, already moves this fast in its direction. */
const MIN_APPROACH_MPS = 2;
/** Two longer steps can also hide a corner, so that only one side is aligned. */
const MAX_STRAIGHT_SECONDS = 13;
/** Noise makes a driven step up to this much faster than the mean of its two speed readings. */
const MAX_REPORTED_SPEED_RATIO = 1.1;

/** Whether `outer` moves in the direction of the adjacent `step`. */
function isAligned(outer: Step, step: Step): boolean {
  return outer.speedMps * Math.cos(getTurnAngle(outer, step)) >= MIN_APPROACH_MPS;
}

function isWithinReportedSpeed({ from, to, speedMps }: Step): boolean {
  return speedMps <= MAX_REPORTED_SPEED_RATIO * getMeanReportedSpeed(from, to);
}

function isSpike([before, outward, inward, after]: readonly Step[]): boolean {
  if (!before || !outward || !inward || !after) return false;
  // Steps within the reported speed were driven, for example round a roundabout.
  if ([outward, inward].every(isWithinReportedSpeed)) return false;
  const alignments = [isAligned(before, outward), isAligned(after, inward)];
  const mayHideCorner = outward.seconds + inward.seconds > MAX_STRAIGHT_SECONDS;
  const isUTurn = mayHideCorner ? alignments.some(Boolean) : alignments.every(Boolean);
  return (
    Math.min(outward.metres, inward.metres) > PARKED_RADIUS_M &&
    Math.abs(getTurnAngle(outward, inward)) > MIN_REVERSAL_RADIANS &&
    !isUTurn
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
