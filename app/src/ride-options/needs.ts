import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { needsSchema, type TripNeeds } from '@resort-taxi/domain/contract/trip.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import type { Needs } from '@resort-taxi/domain/needs.ts';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Dog from 'lucide-react-native/icons/dog';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Users from 'lucide-react-native/icons/users';
import { useRead } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import type { Glyph } from '../ui/icon.tsx';
import { needsText } from './text.ts';

export const defaultNeeds: TripNeeds = needsSchema.parse({});

export const needFlags = [
  { name: 'skis', icon: MountainSnow },
  { name: 'wheelchair', icon: Accessibility },
  { name: 'serviceAnimal', icon: Dog },
] as const;

/** The passenger count, then each flag that is set. */
export function useNeedLabels(
  needs: Needs & { serviceAnimal?: boolean },
): { icon: Glyph; label: string }[] {
  const text = useText(needsText);
  return [
    { icon: Users, label: text.riders(needs.passengers) },
    ...needFlags
      .filter(({ name }) => needs[name])
      .map(({ name, icon }) => ({ icon, label: text[name] })),
  ];
}

export function fitsAnyCab({ passengers, skis, wheelchair }: Needs): boolean {
  return passengers === 1 && !skis && !wheelchair;
}

/** The message to show if no cab in the fleet fits. */
export function useFitError({ passengers, skis, wheelchair }: Needs): string | null {
  const message = useText(tripRefusals.no_cab_fits);
  const body = { passengers, skis, wheelchair };
  const { data } = useRead(bookingRoutes.checkFit, fitsAnyCab(body) ? null : { body }, {
    keepPrevious: true,
  });
  return data?.fits === false ? message : null;
}
