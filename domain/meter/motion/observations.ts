import { toPlane } from '../../projection.ts';
import { getNormalAccuracyLimit } from '../accuracy.ts';
import { getMeanReportedSpeed, hasSpeedReading, type Point } from '../plane.ts';
import { mapPairs } from '../series.ts';
import { getStepSeconds, MAX_SPEED_READING_SECONDS } from '../steps.ts';

/** Of the squared accuracy beyond a trip's normal one, these fractions are noise and drift. */
const NOISE_FRACTION = 0.4;
const DRIFT_FRACTION = 0.04;

/** What two consecutive fixes say about the cab's movement. */
export interface Observation {
  seconds: number;
  eastM: number;
  northM: number;
  /** The mean of the device's speed readings, or null if they do not cover the step. */
  reportedSpeedMps: number | null;
  /** Of the second fix. 0 if the device reported none. */
  accuracyM: number;
  /** What an unusually poor reported accuracy adds to the variances of any noise level. */
  extraFixVariance: number;
  extraDriftVariance: number;
}

export function listObservations(points: readonly Point[]): Observation[] {
  const normalAccuracyM = getNormalAccuracyLimit(points);
  const getExcessVariance = ({ accuracyM }: Point): number =>
    Math.max(accuracyM ** 2 - normalAccuracyM ** 2, 0);
  return mapPairs(points, (from, to) => {
    const seconds = getStepSeconds(from, to);
    const { x, y } = toPlane(to, from);
    const hasSpeed =
      seconds <= MAX_SPEED_READING_SECONDS && hasSpeedReading(from) && hasSpeedReading(to);
    return {
      seconds,
      eastM: x,
      northM: y,
      reportedSpeedMps: hasSpeed ? getMeanReportedSpeed(from, to) : null,
      accuracyM: to.accuracyM,
      extraFixVariance: NOISE_FRACTION * getExcessVariance(to),
      extraDriftVariance: DRIFT_FRACTION * Math.max(getExcessVariance(from), getExcessVariance(to)),
    };
  });
}
