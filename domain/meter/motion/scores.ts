import { FIX_INTERVAL_SECONDS } from '../../fix.ts';
import type { PlanePosition } from '../../projection.ts';
import { GOOD_ACCURACY_M } from '../accuracy.ts';
import type { StepEstimate } from './filter.ts';
import type { Manoeuvre, Mode, NoiseLevel } from './modes.ts';
import type { Observation } from './observations.ts';

// A score is the natural logarithm of a probability, and a cost is a negative score.

const NOISE_CHANGE_COST = 6;
const UNREPORTED_OBSTRUCTION_COST = 5;
const JUMP_COST = 7;
/** Per unit of a step's log duration, since a long step leaves time to drive to any nearby fix. */
const LONG_STEP_JUMP_COST = 4;
/** A receiver that reports a worse accuracy is probably obstructed. */
const MAX_UNOBSTRUCTED_ACCURACY_M = 12;
/** For each fix whose reported accuracy contradicts the noise level. */
const ACCURACY_MISMATCH_COST = 0.25;

const STAY_STOPPED_PROBABILITY = 0.8;
const STOP_PROBABILITY = 0.12;
/** The mean length of a straight or a bend. */
const ROAD_SECTION_M = 100;
const MAX_SECTION_CHANGE_PROBABILITY = 0.4;
const SHARP_TURN_PROBABILITY_PER_METRE = 0.002;
const MAX_SHARP_TURN_PROBABILITY = 0.03;
const SHARP_TURN_AFTER_STOP_PROBABILITY = 0.1;
/** Of two tracks that fit the fixes equally, the straighter one is billed. */
const TURN_COST_PER_RADIAN = 0.7;

/** A receiver drifts away and back, so its net drift has this variance plus that of `DRIFT_SECONDS`. */
const MIN_NET_DRIFT_VARIANCE = 60;
const DRIFT_SECONDS = 60;

const SPEED_READING_VARIANCE = 0.13;
/** The mean of two readings differs from a step's mean speed by this fraction. */
const RELATIVE_SPEED_DEVIATION = 0.3;
/** Some phones report a stale speed, so positions can overrule a reading. */
const WRONG_SPEED_DENSITY = 0.02;

/** How likely the receiver is to be in `mode` after it had the `previous` noise level. */
export function scoreReceiver(
  previous: NoiseLevel,
  { noise, isJump }: Mode,
  { accuracyM, seconds }: Observation,
): number {
  const isReportedAccurate = accuracyM > 0 && accuracyM < GOOD_ACCURACY_M;
  const isReportedObstructed = accuracyM > MAX_UNOBSTRUCTED_ACCURACY_M;
  const intervalCount = seconds / FIX_INTERVAL_SECONDS;
  let cost = isJump ? JUMP_COST + LONG_STEP_JUMP_COST * Math.log(Math.max(intervalCount, 1)) : 0;
  if (noise !== previous) cost += NOISE_CHANGE_COST;
  if (noise.isObstructed && !previous.isObstructed && isReportedAccurate)
    cost += UNREPORTED_OBSTRUCTION_COST;
  if (noise.isObstructed !== isReportedObstructed)
    cost += ACCURACY_MISMATCH_COST * Math.min(intervalCount, 1);
  return -cost;
}

function getSharpTurnProbability(previous: Manoeuvre, travelM: number): number {
  if (previous === 'stop') return SHARP_TURN_AFTER_STOP_PROBABILITY;
  return Math.min(SHARP_TURN_PROBABILITY_PER_METRE * travelM, MAX_SHARP_TURN_PROBABILITY);
}

function getSectionProbability(isSameSection: boolean, travelM: number): number {
  const changeProbability =
    MAX_SECTION_CHANGE_PROBABILITY * (1 - Math.exp(-travelM / ROAD_SECTION_M));
  return isSameSection ? 1 - changeProbability : changeProbability;
}

/** How likely `manoeuvre` is after the `previous` one, on a road that `wasStraight` or was not. */
export function scoreManoeuvre(
  previous: Manoeuvre,
  wasStraight: boolean,
  manoeuvre: Manoeuvre,
  { travelM, turnAngle }: StepEstimate,
): number {
  const stopProbability = previous === 'stop' ? STAY_STOPPED_PROBABILITY : STOP_PROBABILITY;
  if (manoeuvre === 'stop') return Math.log(stopProbability);
  const shapeProbability =
    manoeuvre === 'sharp-turn'
      ? getSharpTurnProbability(previous, travelM)
      : getSectionProbability(wasStraight === (manoeuvre === 'straight'), travelM);
  const turnCost = TURN_COST_PER_RADIAN * Math.abs(turnAngle);
  return Math.log((1 - stopProbability) * shapeProbability) - turnCost;
}

/** How likely a receiver is to have drifted this far. It keeps a crawl from passing for a stop. */
export function scoreNetDrift({ x, y }: PlanePosition, noise: NoiseLevel): number {
  const variance = MIN_NET_DRIFT_VARIANCE + DRIFT_SECONDS * noise.driftVariancePerSecond;
  return -(x * x + y * y) / (2 * variance);
}

/** How well the estimated speed agrees with the device's own reading. */
export function scoreSpeedReading(
  { speedMps, speedVariance }: StepEstimate,
  { reportedSpeedMps }: Observation,
): number {
  if (reportedSpeedMps === null) return 0;
  const variance =
    speedVariance + SPEED_READING_VARIANCE + (RELATIVE_SPEED_DEVIATION * reportedSpeedMps) ** 2;
  const errorMps = Math.abs(reportedSpeedMps - speedMps);
  const density = Math.exp(-(errorMps ** 2) / (2 * variance)) / Math.sqrt(2 * Math.PI * variance);
  return Math.log(density + WRONG_SPEED_DENSITY / (1 + errorMps) ** 2);
}
