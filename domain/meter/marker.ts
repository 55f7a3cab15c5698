import type { Fix } from '../fix.ts';

/** Where a cab is believed to be. Plain data, stored as JSON between uploads. */
export interface Marker {
  fix: Fix | null;
  /** Newer fixes that disagree with `fix` and may yet overrule it. */
  doubted: Fix[];
}

export const emptyMarker: Marker = { fix: null, doubted: [] };

/** Takes in one more fix. Where it does not move the marker, `fix` stays the same object. */
export function advanceMarker(marker: Marker, fix: Fix): Marker {
  return marker.fix && fix.at <= marker.fix.at ? marker : { fix, doubted: [] };
}
