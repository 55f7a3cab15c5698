import type { LatLng } from '@resort-taxi/domain/geo.ts';

/** "coarse" is approximate permission, good to 1,500 m. "silent" has permission and never answers. */
export type LocationMode = 'precise' | 'coarse' | 'denied' | 'silent';

/** How the side-by-side page and the tests steer the stand-in for the phone's location. */
export interface LocationControl {
  position(): LatLng;
  moveTo(point: LatLng): void;
  /** Sets off from where the phone is now. */
  driveAlong(path: LatLng[], kmh?: number): void;
  stop(): void;
  setMode(mode: LocationMode): void;
}
