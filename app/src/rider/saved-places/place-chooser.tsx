import type { Place } from '@resort-taxi/domain/geo.ts';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { PlaceResults } from '../../places/place-results.tsx';
import { placesText } from '../../places/text.ts';
import { usePlaceSearch } from '../../places/use-place-search.ts';
import { useText } from '../../text/language.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { savedPlacesText } from './text.ts';

interface PlaceChooserProps {
  query: string;
  /** `query` is the label of the chosen place, so no results are listed. */
  isChosen: boolean;
  error?: string;
  onChangeQuery: (query: string) => void;
  onChoose: (place: Place) => void;
  onPin: () => void;
}

export function PlaceChooser({
  query,
  isChosen,
  error,
  onChangeQuery,
  onChoose,
  onPin,
}: PlaceChooserProps): ReactNode {
  const text = useText(savedPlacesText);
  const { placeholder } = useText(placesText);
  const isSearching = !isChosen && query.trim() !== '';
  const matches = usePlaceSearch(isSearching ? query : '', 'dropoff');
  return (
    <>
      <TextField
        label={text.place}
        placeholder={placeholder}
        icon={Search}
        trailing={isChosen && <Icon icon={Check} color="ok" />}
        error={error}
        value={query}
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="search"
        onChangeText={onChangeQuery}
        onSubmitEditing={() => matches.places[0] && onChoose(matches.places[0])}
      />
      {isSearching && <PlaceResults matches={matches} stop="dropoff" onChoose={onChoose} />}
      <Row>
        <Chip role="button" icon={MapPin} label={text.pinOnMap} onPress={onPin} />
      </Row>
    </>
  );
}
