import type { Drive } from '@resort-taxi/domain/fare.ts';
import type { Format } from '@resort-taxi/domain/format.ts';
import type { Catalogue } from '@resort-taxi/domain/language.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';

export interface TypicalTrip extends Drive {
  name: Catalogue<string>;
}

/** Rounded road distances from the town centre, with assumed durations. */
export const typicalTrips: TypicalTrip[] = [
  { name: { en: 'Within the Village', fr: 'Dans le village' }, metres: 1000, seconds: 3 * MINUTE },
  {
    name: { en: 'Village to Creekside', fr: 'Du village à Creekside' },
    metres: 4000,
    seconds: 7 * MINUTE,
  },
  {
    name: { en: 'Village to Pemberton', fr: 'Du village à Pemberton' },
    metres: 32_000,
    seconds: 30 * MINUTE,
  },
  {
    name: { en: 'Village to the airport (YVR)', fr: 'Du village à l’aéroport (YVR)' },
    metres: 135_000,
    seconds: 135 * MINUTE,
  },
];

export function formatDrive(format: Format, { metres, seconds }: Drive): string {
  return `${format.distance(metres)} · ${format.duration(seconds)}`;
}
