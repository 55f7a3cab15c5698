import type { Place } from '@resort-taxi/domain/geo.ts';
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { SavedPlaceChips } from './saved-place-chips.tsx';
import { savedPlacesText } from './text.ts';
import { useSavedPlaces } from './use-saved-places.ts';

const MAX_SHORTCUT_COUNT = 3;

/** Home's row of saved destinations, with a link to the full list. */
export function SavedPlaceShortcuts({ onChoose }: { onChoose: (place: Place) => void }): ReactNode {
  const text = useText(savedPlacesText);
  const router = useRouter();
  const hasSavedPlaces = useSavedPlaces('dropoff').length > 0;
  return (
    <Row wrap>
      <SavedPlaceChips stop="dropoff" maxCount={MAX_SHORTCUT_COUNT} onChoose={onChoose} />
      {hasSavedPlaces ? (
        <IconButton
          icon={Ellipsis}
          label={text.showAll}
          variant="soft"
          onPress={() => router.navigate('/saved-places')}
        />
      ) : (
        <Chip
          role="button"
          icon={Star}
          label={text.add}
          onPress={() => router.navigate('/saved-places/new')}
        />
      )}
    </Row>
  );
}
