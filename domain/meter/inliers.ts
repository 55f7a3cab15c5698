import type { Fix } from '../fix.ts';
import { removeInaccurateRuns } from './accuracy.ts';
import { removeDisplacedRuns } from './displaced.ts';
import { straightenExcursions } from './excursions.ts';
import { removeFrozenRuns } from './frozen.ts';
import { findLikeliestPath } from './likeliest-path.ts';
import type { Point } from './plane.ts';
import { removeFallbackPositions, removeStaleRepeats } from './repeats.ts';
import { removeLoneSpikes } from './spikes.ts';
import { toUsablePoints } from './usable-points.ts';

const OUTLIER_FILTERS = [
  removeInaccurateRuns,
  removeStaleRepeats,
  removeFallbackPositions,
  removeDisplacedRuns,
  removeFrozenRuns,
  straightenExcursions,
  findLikeliestPath,
  removeLoneSpikes,
];

/** The fixes that show where the cab was, sorted by time. */
export function findInliers(fixes: readonly Fix[]): Point[] {
  return OUTLIER_FILTERS.reduce((points, filter) => filter(points), toUsablePoints(fixes));
}
