import { FIX_INTERVAL_SECONDS } from '../fix.ts';
import { getNormalAccuracyLimit } from './accuracy.ts';
import type { Point } from './plane.ts';
import { MAX_STALE_RUN_LENGTH, splitByPosition } from './repeats.ts';
import { mapPairs, median } from './series.ts';

/** At one fix in 5 s this outweighs a hairpin's penalty, but not that of a 50 m spike. */
const FULL_REWARD_MPS = 8;
/** A repeated position may be a parked cab or a frozen receiver, so it is weak evidence. */
const REPEAT_WEIGHT = 0.1;
/** The lowest weight of a fix that is inaccurate, or on which the receiver then froze. */
const MIN_WEIGHT = 0.3;

function getWeight(normal: number, actual: number): number {
  return actual > normal ? Math.max(normal / actual, MIN_WEIGHT) : 1;
}

/** The score that a path gains for keeping each point, in the penalty's unit: metres per second. */
export function computeRewards(points: readonly Point[]): number[] {
  const interval = median(mapPairs(points, (from, to) => to.seconds - from.seconds));
  // Fixes taken close together have correlated errors, so each is weaker evidence.
  const fullReward = FULL_REWARD_MPS * Math.sqrt(interval / FIX_INTERVAL_SECONDS);
  const normalAccuracyM = getNormalAccuracyLimit(points);
  return splitByPosition(points).flatMap((run) =>
    run.map((point, index) => {
      const repeatWeight =
        index === 0 ? getWeight(MAX_STALE_RUN_LENGTH, run.length) : REPEAT_WEIGHT;
      return fullReward * repeatWeight * getWeight(normalAccuracyM, point.accuracyM);
    }),
  );
}
