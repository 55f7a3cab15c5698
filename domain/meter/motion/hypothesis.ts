import type { PlanePosition } from '../../projection.ts';
import {
  createEstimate,
  updateEstimate,
  type Estimate,
  type Offset,
  type StepEstimate,
} from './filter.ts';
import { NOISE_LEVELS, type Mode } from './modes.ts';
import type { Observation } from './observations.ts';
import { scoreManoeuvre, scoreNetDrift, scoreReceiver, scoreSpeedReading } from './scores.ts';

/** Driving this far halves the net drift, which can no longer be told from the road's shape. */
const DRIFT_MEMORY_M = 50;

interface State {
  mode: Mode;
  /** Whether the last driven step was straight. A stop does not change the road. */
  isOnStraight: boolean;
  /** How far the receiver's persistent error has recently moved. */
  netDrift: PlanePosition;
  score: number;
}

interface InitialHypothesis extends State {
  previous: null;
  estimate: Estimate;
}

export interface StepHypothesis extends State {
  previous: Hypothesis;
  estimate: StepEstimate;
}

/** One sequence of modes for the steps so far, as a list linked backwards. */
export type Hypothesis = InitialHypothesis | StepHypothesis;

export function createHypothesis(heading: number, speedMps: number): Hypothesis {
  return {
    previous: null,
    estimate: createEstimate(heading, speedMps),
    mode: { manoeuvre: 'stop', noise: NOISE_LEVELS[0], isJump: false },
    isOnStraight: true,
    netDrift: { x: 0, y: 0 },
    score: 0,
  };
}

export function extendHypothesis(
  previous: Hypothesis,
  observation: Observation,
  offset: Offset,
  mode: Mode,
): StepHypothesis {
  const estimate = updateEstimate(previous.estimate, offset, observation, mode);
  const isStop = mode.manoeuvre === 'stop';
  const decay = 1 / (1 + Math.abs(estimate.speedMps * observation.seconds) / DRIFT_MEMORY_M);
  const oldDrift = { x: decay * previous.netDrift.x, y: decay * previous.netDrift.y };
  const netDrift =
    mode.isJump && !isStop
      ? oldDrift
      : { x: oldDrift.x + estimate.drift.x, y: oldDrift.y + estimate.drift.y };
  const score =
    previous.score +
    estimate.logLikelihood +
    scoreReceiver(previous.mode.noise, mode, observation) +
    scoreManoeuvre(previous.mode.manoeuvre, previous.isOnStraight, mode.manoeuvre, estimate) +
    scoreSpeedReading(estimate, observation) +
    (scoreNetDrift(netDrift, mode.noise) - scoreNetDrift(oldDrift, mode.noise));
  const isOnStraight = isStop ? previous.isOnStraight : mode.manoeuvre === 'straight';
  return { previous, estimate, mode, isOnStraight, netDrift, score };
}
