import type { Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip.tsx';
import { useSavedPlaces } from './use-saved-places.ts';

interface SavedPlaceChipsProps {
  stop: Stop;
  maxCount?: number;
  onChoose: (place: Place) => void;
}

/** One chip for each saved place, to be rendered in a wrapping Row. */
export function SavedPlaceChips({ stop, maxCount, onChoose }: SavedPlaceChipsProps): ReactNode {
  return useSavedPlaces(stop)
    .slice(0, maxCount)
    .map(({ id, name, place }) => (
      <Chip
        key={id}
        role="button"
        icon={Star}
        label={name}
        accessibilityHint={place.label}
        style={{ maxWidth: '100%' }}
        onPress={() => onChoose(place)}
      />
    ));
}
