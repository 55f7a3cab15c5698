import type { KnownPlace } from './known-place.ts';
import places from './places.json' with { type: 'json' };

// JSON has no literal types, so a test checks the kinds instead.
export const bundledPlaces = places as readonly KnownPlace[];

export function bundledPlace(label: string): KnownPlace {
  const place = bundledPlaces.find((candidate) => candidate.label === label);
  if (!place) throw new Error(`No bundled place is labelled "${label}"`);
  return place;
}
