import type { Estimate, StepEstimate } from './filter.ts';
import type { Hypothesis } from './hypothesis.ts';

/** A fitted direction partly follows the noise, which adds this fraction per unit of variance. */
const OVERFIT_PER_SQUARE_RADIAN = 0.25;
/** A larger normalised squared innovation comes from a turn, not from noise. */
const MAX_NOISE_RATIO = 2;

/** What the cab did between two fixes. */
export interface Movement {
  isStop: boolean;
  /** In radians, anticlockwise from east. */
  direction: number;
  /** The expected distance that noise adds in `direction`. */
  overfitM: number;
}

function estimateOverfit(prior: Estimate, step: StepEstimate): number {
  const priorVariance = prior.headingVariance + step.turnVariance / 3;
  const covariance = prior.covariance + step.travelM * priorVariance;
  const directionVariance = priorVariance - covariance ** 2 / step.innovationVariance;
  const noiseRatio = Math.min(step.innovationM ** 2 / step.innovationVariance, MAX_NOISE_RATIO);
  return OVERFIT_PER_SQUARE_RADIAN * directionVariance * noiseRatio * step.travelM;
}

/** Corrects each step's direction with the fixes after it: a modified Bryson-Frazier smoother. */
export function smoothMovements(hypothesis: Hypothesis): Movement[] {
  const movements: Movement[] = [];
  let positionAdjoint = 0;
  let headingAdjoint = 0;
  for (let node = hypothesis; node.previous !== null; node = node.previous) {
    const [prior, step] = [node.previous.estimate, node.estimate];
    positionAdjoint =
      step.innovationM / step.innovationVariance +
      (1 - step.positionGain) * positionAdjoint -
      step.headingGain * headingAdjoint;
    const turnAngle =
      step.turnVariance * ((step.travelM * positionAdjoint) / 3 + headingAdjoint / 2);
    headingAdjoint += step.travelM * positionAdjoint;
    const heading =
      prior.heading + prior.covariance * positionAdjoint + prior.headingVariance * headingAdjoint;
    movements.push({
      isStop: node.mode.manoeuvre === 'stop',
      direction: heading + turnAngle,
      overfitM: estimateOverfit(prior, step),
    });
  }
  return movements.reverse();
}
