/** How inaccurate a receiver is. Variances are per axis, in square metres. */
export interface NoiseLevel {
  /** The variance of the error that is new at each fix. */
  fixVariance: number;
  /** The variance that the error which persists between fixes gains each second. */
  driftVariancePerSecond: number;
  /** Buildings or cliffs reflect the signal. */
  isObstructed: boolean;
}

/** A good receiver, a drifting one, a jittering one and an obstructed one. */
export const NOISE_LEVELS: readonly [NoiseLevel, ...NoiseLevel[]] = [
  { fixVariance: 0.05, driftVariancePerSecond: 0.08, isObstructed: false },
  { fixVariance: 1, driftVariancePerSecond: 1, isObstructed: false },
  { fixVariance: 16, driftVariancePerSecond: 0.35, isObstructed: false },
  { fixVariance: 40, driftVariancePerSecond: 7, isObstructed: true },
];

const MANOEUVRES = ['stop', 'straight', 'bend', 'sharp-turn'] as const;
export type Manoeuvre = (typeof MANOEUVRES)[number];

/** One explanation of the step between two fixes. */
export interface Mode {
  manoeuvre: Manoeuvre;
  noise: NoiseLevel;
  /** The receiver's error changes at once, as when a reflection starts or ends. */
  isJump: boolean;
}

export const MODES: readonly Mode[] = NOISE_LEVELS.flatMap((noise) =>
  MANOEUVRES.flatMap((manoeuvre) => [false, true].map((isJump) => ({ manoeuvre, noise, isJump }))),
);
