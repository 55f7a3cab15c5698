import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { MapTag } from '../ui/map/map-props.ts';

/** About 30 m, so that the GPS noise of a cab waiting at the pick-up does not move the tag. */
const MIN_LATITUDE_OFFSET = 0.0003;

/** Moves the tag beside the pin for a cab that comes from the north, whose route it would cover. */
export function createPickupTag(text: string, pickup: LatLng, cab?: LatLng | null): MapTag {
  if (!cab || cab.lat - pickup.lat < MIN_LATITUDE_OFFSET) return { text, tone: 'accent' };
  return { text, tone: 'accent', side: cab.lng < pickup.lng ? 'right' : 'left' };
}
