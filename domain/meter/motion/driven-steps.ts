import { metresBetween } from '../../geo.ts';
import { toPlane } from '../../projection.ts';
import type { Point } from '../plane.ts';
import { mapPairs, type Run } from '../series.ts';
import { getStepSeconds, type Step } from '../steps.ts';
import { listObservations } from './observations.ts';
import { selectSamples } from './samples.ts';
import { findLikeliestHypothesis, type Checkpoint } from './search.ts';
import { smoothMovements, type Movement } from './smoother.ts';

/** A step projected onto the cab's direction. At a stop, `metres` is as often negative as not. */
export interface DrivenStep extends Step {
  isStop: boolean;
}

/** The checkpoints of each track, by the time of its first point. */
export type SearchCache = Map<number, Checkpoint[]>;

function projectStep(
  from: Point,
  to: Point,
  { isStop, direction, overfitM }: Movement,
): DrivenStep {
  const seconds = getStepSeconds(from, to);
  const { x, y } = toPlane(to, from);
  const metres = metresBetween(from, to) * Math.cos(Math.atan2(y, x) - direction) - overfitM;
  const speedMps = metres / seconds;
  const eastMps = speedMps * Math.cos(direction);
  const northMps = speedMps * Math.sin(direction);
  return { from, to, seconds, metres, speedMps, eastMps, northMps, isStop };
}

/** Splits a track into steps without its noise, which cancels along the road and is ignored across. */
export function listDrivenSteps(points: Run<Point>, cache: SearchCache): DrivenStep[] {
  const checkpoints = cache.get(points[0].seconds) ?? [];
  cache.set(points[0].seconds, checkpoints);
  const samples = selectSamples(points);
  const hypothesis = findLikeliestHypothesis(listObservations(samples), checkpoints);
  if (!hypothesis) return [];
  const movements = smoothMovements(hypothesis);
  return mapPairs(samples, (from, to, index) =>
    projectStep(from, to, movements[index] as Movement),
  );
}
