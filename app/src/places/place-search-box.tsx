import type { Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { TextField, type TextFieldProps } from '../ui/text-field.tsx';
import { PlaceResults } from './place-results.tsx';
import { placesText } from './text.ts';
import { usePlaceSearch } from './use-place-search.ts';

interface PlaceSearchBoxProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'size' | 'autoFocus'
> {
  stop: Stop;
  onChoose: (place: Place) => void;
  /** Shown instead of the results while the query is empty. */
  children?: ReactNode;
}

/** A search field for a single stop, with its results below. */
export function PlaceSearchBox({
  stop,
  onChoose,
  children,
  ...field
}: PlaceSearchBoxProps): ReactNode {
  const text = useText(placesText);
  const [query, setQuery] = useState('');
  const matches = usePlaceSearch(query, stop);

  function choosePlace({ label, lat, lng }: Place): void {
    setQuery('');
    onChoose({ label, lat, lng });
  }

  return (
    <>
      <TextField
        autoFocus
        {...field}
        icon={Search}
        value={query}
        placeholder={text.placeholder}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQuery}
        onSubmitEditing={() => matches.places[0] && choosePlace(matches.places[0])}
      />
      {query.trim() ? (
        <PlaceResults matches={matches} stop={stop} onChoose={choosePlace} />
      ) : (
        children
      )}
    </>
  );
}
