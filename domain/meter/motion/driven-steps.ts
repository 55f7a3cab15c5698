import { metresBetween } from '../../geo.ts';
import { toPlane } from '../../projection.ts';
import type { Point } from '../plane.ts';
import { mapPairs } from '../series.ts';
import { createStep, type Step } from '../steps.ts';
import { listObservations } from './observations.ts';
import { selectSamples } from './samples.ts';
import { findLikeliestHypothesis, type SearchCache } from './search.ts';
import { smoothMovements, type Movement } from './smoother.ts';

/** A step projected onto the cab's direction. At a stop, `metres` is as often negative as not. */
export interface DrivenStep extends Step {
  isStop: boolean;
}

function projectStep(
  from: Point,
  to: Point,
  { isStop, direction, overfitM }: Movement,
): DrivenStep {
  const { seconds } = createStep(from, to);
  const { x, y } = toPlane(to, from);
  const metres = metresBetween(from, to) * Math.cos(Math.atan2(y, x) - direction) - overfitM;
  const speedMps = metres / seconds;
  const eastMps = speedMps * Math.cos(direction);
  const northMps = speedMps * Math.sin(direction);
  return { from, to, seconds, metres, speedMps, eastMps, northMps, isStop };
}

/** Splits a track into steps without its noise, which cancels along the road and is ignored across. */
export function listDrivenSteps(points: readonly Point[], cache: SearchCache): DrivenStep[] {
  const samples = selectSamples(points);
  const hypothesis = findLikeliestHypothesis(listObservations(samples), cache);
  if (!hypothesis) return [];
  const movements = smoothMovements(hypothesis);
  return mapPairs(samples, (from, to, index) =>
    projectStep(from, to, movements[index] as Movement),
  );
}
