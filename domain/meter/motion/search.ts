import { splitIntoRuns, type Run } from '../series.ts';
import { getOffset, type Offset } from './filter.ts';
import { createHypothesis, extendHypothesis, type Hypothesis } from './hypothesis.ts';
import { MODES, NOISE_LEVELS, type Mode } from './modes.ts';
import type { Observation } from './observations.ts';

const MAX_HYPOTHESIS_COUNT = 10;
/** A hypothesis whose score is this far below the best seldom recovers. */
const MAX_SCORE_DEFICIT = 10;
/** Only a jump moves the fix of a stopped cab further. */
const MAX_STOP_RANGE_M = 60;
/** A bend explains a fix that lies closer to straight ahead. */
const MIN_SHARP_TURN_RADIANS = 0.5;
/** Noise hardly changes the direction to a point this far away. */
const INITIAL_HEADING_BASELINE_M = 40;
const CHECKPOINT_STEP_COUNT = 24;

/** The hypotheses that remain after some steps, sorted by descending score. */
type Beam = readonly Hypothesis[];

/** The beam after a chunk of observations. It is valid for the same `input` and `chunkJson`. */
export interface Checkpoint {
  input: Beam | undefined;
  chunkJson: string;
  output: Beam;
}

function estimateInitialHeading(observations: readonly Observation[]): number {
  let [eastM, northM] = [0, 0];
  for (const observation of observations) {
    eastM += observation.eastM;
    northM += observation.northM;
    if (Math.hypot(eastM, northM) > INITIAL_HEADING_BASELINE_M) break;
  }
  return Math.atan2(northM, eastM);
}

function createBeam(observations: Run<Observation>): Beam {
  const heading = estimateInitialHeading(observations);
  const [{ eastM, northM, seconds }] = observations;
  const speedMps = Math.hypot(eastM, northM) / seconds;
  return [createHypothesis(heading, speedMps)];
}

/** Only the best hypothesis tries another noise level or a jump, which bounds the work per fix. */
const NEXT_MODES = new Map(
  NOISE_LEVELS.map((noise) => {
    const forBest = MODES.filter((mode) => mode.noise === noise || !mode.isJump);
    const forOthers = MODES.filter((mode) => mode.noise === noise && !mode.isJump);
    return [noise, { forBest, forOthers }];
  }),
);

function getNextModes({ noise }: Mode, isBest: boolean): readonly Mode[] {
  const modes = NEXT_MODES.get(noise);
  return (isBest ? modes?.forBest : modes?.forOthers) ?? [];
}

function isPlausible({ manoeuvre, isJump }: Mode, { rangeM, bearing }: Offset): boolean {
  if (manoeuvre === 'stop') return isJump || rangeM <= MAX_STOP_RANGE_M;
  return manoeuvre !== 'sharp-turn' || Math.abs(bearing) >= MIN_SHARP_TURN_RADIANS;
}

function advanceBeam(beam: Beam, observation: Observation): Beam {
  const bestByMode = new Map<Mode, Hypothesis>();
  for (const previous of beam) {
    const offset = getOffset(previous.estimate, observation);
    for (const mode of getNextModes(previous.mode, previous === beam[0])) {
      if (!isPlausible(mode, offset)) continue;
      const candidate = extendHypothesis(previous, observation, offset, mode);
      const isBetter = candidate.score > (bestByMode.get(mode)?.score ?? -Infinity);
      if (isBetter && candidate.estimate.speedMps >= 0) bestByMode.set(mode, candidate);
    }
  }
  const ranked = [...bestByMode.values()].sort((one, other) => other.score - one.score);
  const minScore = (ranked[0]?.score ?? 0) - MAX_SCORE_DEFICIT;
  return ranked.slice(0, MAX_HYPOTHESIS_COUNT).filter(({ score }) => score >= minScore);
}

/**
 * Beam search for the likeliest sequence of modes, with a Kalman filter for each sequence. It reuses
 * the valid `checkpoints` and overwrites the others.
 */
export function findLikeliestHypothesis(
  observations: readonly Observation[],
  checkpoints: Checkpoint[],
): Hypothesis | undefined {
  const chunks = splitIntoRuns(observations, (_, chunk) => chunk.length < CHECKPOINT_STEP_COUNT);
  let beam: Beam | undefined;
  for (const [index, chunk] of chunks.entries()) {
    const chunkJson = JSON.stringify(chunk);
    let checkpoint = checkpoints[index];
    if (checkpoint?.chunkJson !== chunkJson || checkpoint.input !== beam) {
      const output = chunk.reduce(advanceBeam, beam ?? createBeam(chunk));
      checkpoint = { input: beam, chunkJson, output };
      checkpoints[index] = checkpoint;
    }
    beam = checkpoint.output;
  }
  return beam?.[0];
}
