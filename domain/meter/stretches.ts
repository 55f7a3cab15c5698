import { apart, centreOf, type Point } from './plane.ts';
import { mapPairs, mean, runsOf } from './series.ts';

/** Two spells together outlast a U-turn or a roundabout. */
const SPELL_SECONDS = 15;
/** Over two spells, the fixes of a cab at 2 m/s lie this far from their centre on average. */
const SLOW_SPREAD_M = 16;
/** Vague fixes spread further at a standstill, but more than this is driving, however vague. */
const WIDEST_SLOW_SPREAD_M = 35;

interface Stretch {
  /** Parked or crawling, where noise is as large as the movement. */
  isSlow: boolean;
  points: Point[];
}

function isHuddled(points: readonly Point[]): boolean {
  const centre = centreOf(points);
  const spreadM = mean(points.map((point) => apart(point, centre)));
  return spreadM < Math.min(Math.max(centre.accuracyM, SLOW_SPREAD_M), WIDEST_SLOW_SPREAD_M);
}

/** Cuts a track into stretches that are slow and driven by turns. */
export function stretchesOf(points: readonly Point[]): Stretch[] {
  const spells = runsOf(points, (point, [first]) => point.seconds - first.seconds < SPELL_SECONDS);
  const huddled = mapPairs(spells, (spell, next) => isHuddled(spell.concat(next)));
  const judged = spells.map((spell, index) => ({
    spell,
    isSlow: huddled[index - 1] === true || huddled[index] === true,
  }));
  return runsOf(judged, ({ isSlow }, [first]) => isSlow === first.isSlow).map((run) => ({
    isSlow: run[0].isSlow,
    points: run.flatMap(({ spell }) => spell),
  }));
}
