import { getDistance, type Point } from './plane.ts';
import { MAX_SPEED_MPS } from './rejections.ts';
import { mapPairs, median } from './series.ts';
import {
  createStep,
  getAllowedVelocityChange,
  getVelocityChange,
  MAX_STOPPED_MPS,
  TIMESTAMP_ERROR_SECONDS,
  type Step,
} from './steps.ts';

/** Above a median of 144 km/h every bend exceeds the allowed change, so no penalty applies. */
const MAX_PENALISED_SPEED_MPS = 40;
/** Beside a shorter loss of signal, keeping an outlier costs more than dropping a good fix. */
const MIN_SIGNAL_LOSS_SECONDS = 60;
/** Each further second allows this much more change of velocity at the loss's two ends. */
const ALLOWANCE_MPS_PER_LOST_SECOND = 0.6;

type GetPenalty = (previous: Point | undefined, last: Point, next: Point) => number;

/** The velocity change from `before` to `after` that is above the allowed amount. */
function getExcessVelocityChange(before: Step, after: Step): number {
  const allowed = getAllowedVelocityChange(before, after);
  const velocityChange = getVelocityChange(before, after);
  if (velocityChange <= allowed) return 0;
  // Cabs change direction more abruptly than speed, so a change of speed is counted again.
  const speedChange = Math.abs(after.speedMps - before.speedMps);
  return velocityChange - allowed + Math.max(speedChange - allowed, 0);
}

/** For each point, the total of the earlier losses of signal beyond their minimum. */
function accumulateLostSeconds(points: readonly Point[]): Map<Point, number> {
  let lostSeconds = 0;
  return new Map(
    mapPairs(points, (from, to) => {
      lostSeconds += Math.max(to.seconds - from.seconds - MIN_SIGNAL_LOSS_SECONDS, 0);
      return [to, lostSeconds];
    }),
  );
}

/** The penalty, in metres per second, for extending a path through `points` by one point. */
export function createPenaltyFunction(points: readonly Point[]): GetPenalty {
  const speeds = mapPairs(
    points,
    (from, to) => getDistance(from, to) / (to.seconds - from.seconds),
  );
  const medianSpeed = median(speeds.filter((speed) => speed > 0 && speed <= MAX_SPEED_MPS));
  const lostSecondsAt = accumulateLostSeconds(points);
  return (previous, last, next) => {
    const seconds = next.seconds - last.seconds + TIMESTAMP_ERROR_SECONDS;
    if (getDistance(last, next) > MAX_SPEED_MPS * seconds) return Infinity;
    if (!previous || medianSpeed > MAX_PENALISED_SPEED_MPS) return 0;
    const excessMps = getExcessVelocityChange(createStep(previous, last), createStep(last, next));
    const lostSeconds = (lostSecondsAt.get(next) ?? 0) - (lostSecondsAt.get(previous) ?? 0);
    return Math.max(excessMps - ALLOWANCE_MPS_PER_LOST_SECOND * lostSeconds, 0);
  };
}

/**
 * Skipping part of a stop would use its time to make a jump look like slow driving. A stop that is
 * left for a moving point, or that repeats one position, is exempt: it may be a frozen receiver.
 */
export function createSkipCheck(points: readonly Point[]): (from: Point, to: Point) => boolean {
  const steps = mapPairs(points, createStep).filter(({ speedMps }) => speedMps < MAX_STOPPED_MPS);
  const stoppedBefore = new Set(steps.map(({ to }) => to));
  const stoppedAfter = new Set(steps.map(({ from }) => from));
  const driftingAfter = new Set(steps.filter(({ metres }) => metres > 0).map(({ from }) => from));
  return (from, to) => !stoppedBefore.has(to) && !(driftingAfter.has(from) && stoppedAfter.has(to));
}
