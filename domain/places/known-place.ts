import type { Place } from '../geo.ts';

export const placeKinds = [
  'lodging',
  'lift',
  'street',
  'area',
  'town',
  'airport',
  'ferry',
  'station',
  'health',
  'park',
  'shop',
  'attraction',
  'school',
  'other',
] as const;
export type PlaceKind = (typeof placeKinds)[number];

/** A place that search can offer. */
export interface KnownPlace extends Place {
  kind: PlaceKind;
  /** The neighbourhood, town or region that it lies in. */
  area: string;
  /** What else people call it. */
  aliases: readonly string[];
  /** Where to meet the cab. Shown to the rider and the driver. */
  pickupNote?: string;
}
