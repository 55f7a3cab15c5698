import type { LatLng } from '@resort-taxi/domain/geo.ts';

/** "coarse" is approximate permission, good to 1,500 m. "silent" has permission and never answers. */
export type LocationMode = 'precise' | 'coarse' | 'denied' | 'silent';

/** Controls the location stand-in, for the side-by-side page and tests. */
export interface LocationControl {
  getPosition(): LatLng;
  moveTo(point: LatLng): void;
  /** Starts moving along `path` from the current position. */
  driveAlong(path: LatLng[], kmh?: number): void;
  stop(): void;
  setMode(mode: LocationMode): void;
}
