import { quoteRefusals } from '@resort-taxi/domain/contract/quotes.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { usePlaceSearch } from '../../places/use-place-search.ts';
import { useText } from '../../text/language.tsx';
import { uiText } from '../../ui/ui-text.ts';
import { OptionList } from './option-list.tsx';
import { ReplaceableField } from './replaceable-field.tsx';
import { formText } from './text.ts';

interface PlaceComboboxProps {
  stop: Stop;
  /** A selected place, or the search text. */
  value: Place | string;
  /** Listed while there is no search text. */
  usualPlaces: readonly Place[];
  error: string | null;
  onChange: (value: Place | string) => void;
  /** Called when Enter or a press has selected a place. */
  onSubmit: () => void;
  onPin: () => void;
  ref: Ref<TextInput>;
}

/** A place search for the keyboard: arrows move through the list, and Enter or Tab selects. */
export function PlaceCombobox({
  stop,
  value,
  usualPlaces,
  onChange,
  onSubmit,
  onPin,
  ...field
}: PlaceComboboxProps): ReactNode {
  const text = useText(formText);
  const label = useText(uiText)[stop];
  const outsideAreaMessage = useText(quoteRefusals.outside_service_area);
  const listId = useId();
  const [isOpen, setOpen] = useState(false);
  const [arrowIndex, setArrowIndex] = useState(0);

  const selected = typeof value === 'string' ? null : value;
  const query = typeof value === 'string' ? value.trim() : '';
  const matches = usePlaceSearch(query, stop);
  const otherUsualPlaces = usualPlaces.filter((place) => place.label !== selected?.label);
  const places: (Place & { area?: string })[] = query
    ? matches.places
    : [...(selected ? [selected] : []), ...otherUsualPlaces];
  const noMatchMessage = matches.onlyOutsideArea ? outsideAreaMessage : text.noMatch;
  const options = [
    ...places.map((place) => ({ label: place.label, detail: place.area })),
    { label: text.pinOnMap, detail: query && places.length === 0 ? noMatchMessage : undefined },
  ];
  const activeIndex = Math.min(arrowIndex, options.length - 1);

  function selectPlace({ label, lat, lng }: Place): void {
    onChange({ label, lat, lng });
    setArrowIndex(0);
  }

  function submitOption(index: number): void {
    const place = places[index];
    if (!place) return onPin();
    selectPlace(place);
    onSubmit();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    const activePlace = places[activeIndex];
    if (key === 'Tab' && activePlace && (query || activeIndex > 0)) selectPlace(activePlace);
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    event.preventDefault();
    setArrowIndex((activeIndex + (key === 'ArrowDown' ? 1 : -1) + options.length) % options.length);
  }

  return (
    <View style={{ zIndex: isOpen ? 1 : 0 }}>
      <ReplaceableField
        {...field}
        role="combobox"
        aria-expanded={isOpen}
        {...(isOpen && {
          'aria-controls': listId,
          'aria-activedescendant': `${listId}-${activeIndex}`,
        })}
        label={label}
        value={typeof value === 'string' ? value : value.label}
        isPrefilled={selected !== null}
        onFocus={() => setOpen(true)}
        onBlur={() => setOpen(false)}
        onKeyPress={handleKeyPress}
        onChangeText={(typed) => {
          onChange(typed);
          setArrowIndex(0);
        }}
        onSubmitEditing={() => submitOption(activeIndex)}
      />
      {isOpen && (
        <OptionList
          id={listId}
          label={label}
          options={options}
          activeIndex={activeIndex}
          onPress={submitOption}
        />
      )}
    </View>
  );
}
