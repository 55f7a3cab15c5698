import type { PlanePosition } from '../../projection.ts';
import type { Manoeuvre, Mode } from './modes.ts';
import type { Observation } from './observations.ts';

/** The variance that a cab's speed gains each second: at rest, and per unit of squared speed. */
const SPEED_VARIANCE_PER_SECOND = 0.05;
const RELATIVE_SPEED_VARIANCE_PER_SECOND = 0.02;
/** Heading variances, in square radians. Over 50 m, a straight turns 5 degrees and a bend 40. */
const STRAIGHT_VARIANCE_PER_METRE = 0.00015;
const BEND_VARIANCE_PER_METRE = 0.01;
const SHARP_TURN_VARIANCE = 3;
const JUMP_DEVIATION_M = 80;
const FIRST_FIX_VARIANCE = 16;
/** An obstructed receiver's noise also grows with its squared accuracy, even if that never changes. */
const OBSTRUCTED_NOISE_FRACTION = 0.2;

/** The Kalman filter's state at a fix. Angles are in radians, anticlockwise from east. */
export interface Estimate {
  /** The fix minus the estimated position. */
  residual: PlanePosition;
  heading: number;
  speedMps: number;
  /** The variances of the position along and across the road. */
  alongVariance: number;
  acrossVariance: number;
  headingVariance: number;
  /** The covariance of the heading and the position across the road. */
  covariance: number;
}

/** The estimate after a step, with the terms of that step that scoring and smoothing need. */
export interface StepEstimate extends Estimate {
  logLikelihood: number;
  travelM: number;
  speedVariance: number;
  /** A first estimate of the angle from the previous heading to the step's direction. */
  turnAngle: number;
  turnVariance: number;
  /** How far the receiver's persistent error moved. */
  drift: PlanePosition;
  /** How far across the road the fix lies from its predicted position. */
  innovationM: number;
  innovationVariance: number;
  positionGain: number;
  headingGain: number;
}

/** Where a fix lies from an estimated position, in polar coordinates about its heading. */
export interface Offset {
  rangeM: number;
  bearing: number;
}

export function createEstimate(heading: number, speedMps: number): Estimate {
  return {
    residual: { x: 0, y: 0 },
    heading,
    speedMps,
    alongVariance: FIRST_FIX_VARIANCE,
    acrossVariance: FIRST_FIX_VARIANCE,
    headingVariance: 1,
    covariance: 0,
  };
}

export function getOffset({ residual, heading }: Estimate, { eastM, northM }: Observation): Offset {
  const x = eastM + residual.x;
  const y = northM + residual.y;
  const angle = Math.atan2(y, x) - heading;
  const bearing = angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));
  return { rangeM: Math.sqrt(x * x + y * y), bearing };
}

function getTravelVariance(speedMps: number, seconds: number): number {
  const perSecond = SPEED_VARIANCE_PER_SECOND + RELATIVE_SPEED_VARIANCE_PER_SECOND * speedMps ** 2;
  const speedVariance = perSecond * seconds;
  return speedVariance * seconds ** 2;
}

function getTurnVariance(manoeuvre: Manoeuvre, travelM: number): number {
  if (manoeuvre === 'sharp-turn') return SHARP_TURN_VARIANCE;
  const perMetre = manoeuvre === 'bend' ? BEND_VARIANCE_PER_METRE : STRAIGHT_VARIANCE_PER_METRE;
  return Math.min(perMetre * travelM, SHARP_TURN_VARIANCE);
}

/**
 * One step of an extended Kalman filter with independent axes along and across the road. The heading
 * is a random walk over distance, not time, so a stopped cab keeps it.
 */
export function updateEstimate(
  prior: Estimate,
  { rangeM, bearing }: Offset,
  { seconds, accuracyM, extraFixVariance, extraDriftVariance }: Observation,
  { manoeuvre, noise, isJump }: Mode,
): StepEstimate {
  const obstructionVariance = noise.isObstructed ? OBSTRUCTED_NOISE_FRACTION * accuracyM ** 2 : 0;
  const fixVariance = noise.fixVariance + Math.max(extraFixVariance, obstructionVariance);
  const driftVariance = isJump
    ? JUMP_DEVIATION_M ** 2
    : noise.driftVariancePerSecond * seconds + extraDriftVariance;

  // Predict along the road.
  const isStop = manoeuvre === 'stop';
  const predictedM = isStop ? 0 : prior.speedMps * seconds;
  const fasterMps = Math.max(prior.speedMps, rangeM / seconds);
  const travelVariance = isStop ? 0 : getTravelVariance(fasterMps, seconds);
  const alongNoiseVariance = prior.alongVariance + driftVariance + fixVariance;
  const rangeVariance = alongNoiseVariance + travelVariance;
  const travelGain = travelVariance / rangeVariance;
  const travelM = predictedM + travelGain * (rangeM - predictedM);

  // Predict across it. A turn spread over a step moves its direction by a third of the variance.
  const turnVariance = getTurnVariance(manoeuvre, travelM);
  const directionVariance = prior.headingVariance + turnVariance / 3;
  const acrossNoiseVariance = prior.acrossVariance + driftVariance + fixVariance;
  const innovationVariance =
    acrossNoiseVariance + travelM * (2 * prior.covariance + travelM * directionVariance);
  const covariance = prior.covariance + travelM * (prior.headingVariance + turnVariance / 2);
  const positionGain = 1 - fixVariance / innovationVariance;
  const headingGain = covariance / innovationVariance;

  // Linearise about the likeliest direction, which keeps the filter valid in a U-turn.
  const acrossSteeringVariance = directionVariance * rangeM * travelM;
  const turnAngle =
    (bearing * acrossSteeringVariance) / (acrossSteeringVariance + acrossNoiseVariance);
  const rangeErrorM = rangeM * Math.cos(bearing - turnAngle) - predictedM;
  const innovationM = rangeM * Math.sin(bearing - turnAngle) + travelM * turnAngle;

  // Each source of error takes a share of the innovation in proportion to its variance.
  const alongWeight = rangeErrorM / rangeVariance;
  const acrossWeight = innovationM / innovationVariance;
  const cosine = Math.cos(prior.heading + turnAngle);
  const sine = Math.sin(prior.heading + turnAngle);
  const eastWeight = alongWeight * cosine - acrossWeight * sine;
  const northWeight = alongWeight * sine + acrossWeight * cosine;
  const chiSquare = rangeErrorM * alongWeight + innovationM * acrossWeight;
  return {
    residual: { x: fixVariance * eastWeight, y: fixVariance * northWeight },
    heading: prior.heading + headingGain * innovationM,
    speedMps: (predictedM + travelGain * rangeErrorM) / seconds,
    alongVariance: fixVariance * (1 - fixVariance / rangeVariance),
    acrossVariance: fixVariance * positionGain,
    headingVariance: prior.headingVariance + turnVariance - headingGain * covariance,
    covariance: fixVariance * headingGain,
    logLikelihood: -(chiSquare + Math.log(rangeVariance * innovationVariance)) / 2,
    travelM,
    speedVariance: (travelGain * alongNoiseVariance) / seconds ** 2,
    turnAngle,
    turnVariance,
    drift: { x: driftVariance * eastWeight, y: driftVariance * northWeight },
    innovationM,
    innovationVariance,
    positionGain,
    headingGain,
  };
}
