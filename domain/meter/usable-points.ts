import type { Fix } from '../fix.ts';
import { toPoint, type Point } from './plane.ts';
import { COARSEST_ACCURACY_M, rejectionOf } from './rejections.ts';
import { median, quantile } from './series.ts';

/** Between buildings a phone admits to this much and is still worth hearing. */
const ALWAYS_FINE_ENOUGH_M = 50;
/** A fix this many times vaguer than the phone's better ones did not come from satellites. */
const COARSE_RATIO = 4;
/** No trip reaches this far from its own middle, and the flat map would not hold there. */
const FARTHEST_M = 2_000_000;

/** Of fixes that claim the same moment, the same one is kept whichever came first. */
function inOrderOnce(fixes: readonly Fix[]): Fix[] {
  return [...fixes]
    .sort((a, b) => a.at - b.at || a.lat - b.lat || a.lng - b.lng)
    .filter((fix, index, sorted) => fix.at !== sorted[index - 1]?.at);
}

function coarsestAccuracyOf(fixes: readonly Fix[]): number {
  const stated = fixes.map((fix) => fix.accuracyM ?? 0).filter((metres) => metres > 0);
  const isRarelyStated = stated.length < fixes.length / 2;
  const goodM = isRarelyStated ? 0 : quantile(stated, 0.25);
  return Math.min(Math.max(COARSE_RATIO * goodM, ALWAYS_FINE_ENOUGH_M), COARSEST_ACCURACY_M);
}

/** The fixes with nothing wrong on their face, in the order taken, each once, on a flat map. */
export function usablePoints(fixes: readonly Fix[]): Point[] {
  const sound = inOrderOnce(fixes.filter((fix) => !rejectionOf(fix)));
  const coarsestM = coarsestAccuracyOf(sound);
  const fine = sound.filter((fix) => !rejectionOf(fix, coarsestM));
  const middle = {
    lat: median(fine.map(({ lat }) => lat)),
    lng: median(fine.map(({ lng }) => lng)),
  };
  return fine
    .map((fix) => toPoint(fix, middle))
    .filter(({ x, y }) => Math.hypot(x, y) < FARTHEST_M);
}
