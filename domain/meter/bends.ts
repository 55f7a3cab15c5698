import type { DrivenStep } from './motion/driven-steps.ts';
import { PARKED_RADIUS_M } from './plane.ts';
import { mapTriples, median, sum } from './series.ts';
import { getTurnAngle, type Step } from './steps.ts';

/**
 * A circular arc exceeds its chord by 1/6 of the sum of its squared end angles. This is lower
 * because noise adds to the angles, and so that the remaining error is in the rider's favour.
 */
const EXCESS_PER_SQUARE_RADIAN = 0.15;
/**
 * At most these fractions of a chord's missing speed are due to a bend, if the cab is faster on both
 * sides of it or on one. The rest may be braking.
 */
const BOTH_SIDES_FRACTION = 0.5;
const ONE_SIDE_FRACTION = 0.25;
/** A step this many times longer than the median one lacks a fix. */
const LONG_STEP_RATIO = 1.5;
/** A step over `LONG_STEP_RATIO` can hide a whole bend, so more of its missing speed counts. */
const LONG_STEP_BOTH_SIDES_FRACTION = 0.75;
/** Steps under `LONG_STEP_RATIO` add at most this fraction of the distance. The tolerance is 2%. */
const MAX_REGULAR_EXCESS_FRACTION = 0.018;
/** The speeds either side of a long step predict only this much of it. */
const MAX_PREDICTED_SECONDS = 30;
/** A cab that keeps moving turns round within this time. */
const MAX_TURN_SECONDS = 15;
/** No cab has a smaller turning circle. */
const TURNING_CIRCLE_M = 9;
/** 150 degrees: the cab leaves the way that it came. */
const MIN_THREE_POINT_TURN_RADIANS = 2.6;
/** Braking, turning and accelerating leave no time to drive further within a step this long. */
const THREE_POINT_TURN_SECONDS = 20;

interface Bend {
  before: DrivenStep;
  step: DrivenStep;
  after: DrivenStep;
  isLongStep: boolean;
}

/** How much of the turn between `step` and `adjacent` lies in `step`. A longer step hides more. */
function getTurnFraction(step: Step, adjacent: Step): number {
  return step.seconds ** 2 / (step.seconds ** 2 + adjacent.seconds ** 2);
}

/** Some phones send no new fix while they stand still, so a whole stop can be a single step. */
function mayHideStop({ from, to, seconds, metres }: Step): boolean {
  if (from.isReportedStationary || to.isReportedStationary) return true;
  return seconds > MAX_TURN_SECONDS && metres < PARKED_RADIUS_M;
}

function isThreePointTurn(before: Step, step: Step, after: Step): boolean {
  const lateralM = step.metres * Math.abs(Math.sin(getTurnAngle(before, step)));
  return (
    step.seconds <= THREE_POINT_TURN_SECONDS &&
    lateralM < TURNING_CIRCLE_M &&
    Math.abs(getTurnAngle(before, after)) > MIN_THREE_POINT_TURN_RADIANS
  );
}

/** How much longer the road is than the chord `step`. 0 unless it turns and is slower than the cab. */
function estimateExcessMetres({ before, step, after, isLongStep }: Bend): number {
  if ([before, step, after].some(({ isStop, metres }) => isStop || metres <= 0)) return 0;
  if (mayHideStop(step) || isThreePointTurn(before, step, after)) return 0;
  const entryAngle = getTurnAngle(before, step) * getTurnFraction(step, before);
  const exitAngle = getTurnAngle(step, after) * getTurnFraction(step, after);
  const seconds = Math.min(step.seconds, MAX_PREDICTED_SECONDS);
  const slowerMps = Math.min(before.speedMps, after.speedMps);

  // A hairpin's chord says little about its length, and a stop's duration says little too.
  const lengthBySpeedM = slowerMps * seconds;
  const cosine = Math.cos((entryAngle + exitAngle) / 2);
  const lengthByTangentsM = cosine > 0 ? step.metres / cosine : Infinity;
  const lengthM = Math.min(lengthBySpeedM, lengthByTangentsM);

  const excessM = EXCESS_PER_SQUARE_RADIAN * (entryAngle ** 2 + exitAngle ** 2) * lengthM;
  const getMissingMetres = (speedMps: number): number =>
    Math.max(speedMps - step.speedMps, 0) * seconds;
  const reportedMps = Math.min(step.from.reportedSpeedMps, step.to.reportedSpeedMps);
  const bothSidesM = getMissingMetres(Math.max(slowerMps, reportedMps));
  const oneSideM = getMissingMetres(Math.max(before.speedMps, after.speedMps));
  const bothSidesFraction = isLongStep ? LONG_STEP_BOTH_SIDES_FRACTION : BOTH_SIDES_FRACTION;
  return Math.min(excessM, Math.max(bothSidesFraction * bothSidesM, ONE_SIDE_FRACTION * oneSideM));
}

/** The distance that straight `steps` cut off the road's bends. */
export function estimateBendMetres(steps: readonly DrivenStep[]): number {
  const maxRegularSeconds = LONG_STEP_RATIO * median(steps.map(({ seconds }) => seconds));
  const bends = mapTriples(steps, (before, step, after) => ({
    before,
    step,
    after,
    isLongStep: step.seconds > maxRegularSeconds,
  }));
  const longStepM = sum(bends.filter(({ isLongStep }) => isLongStep).map(estimateExcessMetres));
  const regularM = sum(bends.filter(({ isLongStep }) => !isLongStep).map(estimateExcessMetres));
  const drivenM = Math.max(sum(steps.map(({ metres }) => metres)), 0);
  return longStepM + Math.min(regularM, MAX_REGULAR_EXCESS_FRACTION * drivenM);
}
