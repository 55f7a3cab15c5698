import { splitIntoRuns, type Run } from '../series.ts';
import { getOffset, type Offset } from './filter.ts';
import { createHypothesis, extendHypothesis, type Hypothesis } from './hypothesis.ts';
import { MODES, type Mode } from './modes.ts';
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

/** The beam after each full chunk of observations, so that a growing track is searched only once. */
export type SearchCache = Map<string, { input: Beam | null; output: Beam }>;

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
function listNextModes({ noise }: Mode, isBest: boolean): Mode[] {
  return MODES.filter((mode) =>
    isBest ? mode.noise === noise || !mode.isJump : mode.noise === noise && !mode.isJump,
  );
}

function isPlausible({ manoeuvre, isJump }: Mode, { rangeM, bearing }: Offset): boolean {
  if (manoeuvre === 'stop') return isJump || rangeM <= MAX_STOP_RANGE_M;
  return manoeuvre !== 'sharp-turn' || Math.abs(bearing) >= MIN_SHARP_TURN_RADIANS;
}

function advanceBeam(beam: Beam, observation: Observation): Beam {
  const bestByMode = new Map<Mode, Hypothesis>();
  for (const previous of beam) {
    const offset = getOffset(previous.estimate, observation);
    for (const mode of listNextModes(previous.mode, previous === beam[0])) {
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

function searchChunk(input: Beam | null, chunk: Run<Observation>, cache: SearchCache): Beam {
  const key = JSON.stringify(chunk);
  const cached = cache.get(key);
  if (cached?.input === input) return cached.output;
  const output = chunk.reduce(advanceBeam, input ?? createBeam(chunk));
  if (chunk.length === CHECKPOINT_STEP_COUNT) cache.set(key, { input, output });
  return output;
}

/** Beam search for the likeliest sequence of modes, with a Kalman filter for each sequence. */
export function findLikeliestHypothesis(
  observations: readonly Observation[],
  cache: SearchCache,
): Hypothesis | undefined {
  const chunks = splitIntoRuns(observations, (_, chunk) => chunk.length < CHECKPOINT_STEP_COUNT);
  return chunks.reduce<Beam | null>((beam, chunk) => searchChunk(beam, chunk, cache), null)?.[0];
}
