import { FIX_INTERVAL_SECONDS } from '../fix.ts';
import { apart, type Point } from './plane.ts';
import { mapPairs, median, runsOf } from './series.ts';

/** At one fix in 5 s this pays for a hairpin, but not for a fix 45 m off the line and back. */
const FULL_CREDIT_MPS = 12;
/** A repeated position may be a parked cab or a stuck receiver, so it proves little. */
const REPEAT_SHARE = 0.1;
/** What is left to a fix that is vague, or that the receiver then stuck on. */
const SUSPECT_SHARE = 0.3;
/** A phone's stated accuracy swings by this factor with nothing wrong. */
const USUAL_ACCURACY_SWING = 2;
/** A phone that is asked faster than it finds positions gives each one twice. */
const USUAL_REPEATS = 2;

function shareFor(usual: number, actual: number): number {
  return usual > 0 && actual > usual ? Math.max(usual / actual, SUSPECT_SHARE) : 1;
}

/** How much swerving, in metres a second, it is worth believing to keep each point. */
export function creditsOf(points: readonly Point[]): number[] {
  const interval = median(mapPairs(points, (from, to) => to.seconds - from.seconds));
  // Fixes taken close together share their errors, so each says less.
  const full = FULL_CREDIT_MPS * Math.sqrt(interval / FIX_INTERVAL_SECONDS);
  const usualM = USUAL_ACCURACY_SWING * median(points.map(({ accuracyM }) => accuracyM));
  return runsOf(points, (point, [first]) => apart(first, point) === 0).flatMap((run) =>
    run.map((point, index) => {
      const freshness = index === 0 ? shareFor(USUAL_REPEATS, run.length) : REPEAT_SHARE;
      return full * freshness * shareFor(usualM, point.accuracyM);
    }),
  );
}
