import type { Place } from '@resort-taxi/domain/geo.ts';
import { isInServiceArea, type Stop } from '@resort-taxi/domain/service-area.ts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { OutsideAreaBanner } from '../../places/outside-area-banner.tsx';
import { PlaceField } from '../../places/place-field.tsx';
import { PlaceResults } from '../../places/place-results.tsx';
import { RecentPlaceList } from '../../places/recent-place-list.tsx';
import { useText } from '../../text/language.tsx';
import type { Back } from '../../ui/back-button.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { StopsFrame } from '../../ui/stops.tsx';
import { SavedPlaceChips } from '../saved-places/saved-place-chips.tsx';
import { useRiderPlaceSearch } from '../saved-places/use-saved-places.ts';
import { bookingText } from './text.ts';
import type { Booking } from './use-booking.ts';

/** The three ways to set a stop. */
export interface StopActions {
  onSearch: (stop: Stop) => void;
  onPin: (stop: Stop) => void;
  onMyLocation: () => void;
}

interface StopSearchProps extends StopActions {
  booking: Booking;
  stop: Stop;
  back: Back;
  onChoose: (stop: Stop, place: Place) => void;
}

export function StopSearch({ back, ...search }: StopSearchProps): ReactNode {
  const text = useText(bookingText);
  const [isOutsideArea, setOutsideArea] = useState(false);
  return (
    <Screen
      title={text.title}
      back={back}
      footer={isOutsideArea && <Button label={text.requestRide} disabled />}
    >
      <SearchForm {...search} onOutsideAreaChange={setOutsideArea} />
    </Screen>
  );
}

interface SearchFormProps extends Omit<StopSearchProps, 'back'> {
  /** Reports whether the query matches only places outside the service area. */
  onOutsideAreaChange: (isOutsideArea: boolean) => void;
}

/** Holds the query, so that a keystroke does not render the screen around it. */
function SearchForm({
  booking,
  stop,
  onSearch,
  onPin,
  onMyLocation,
  onChoose,
  onOutsideAreaChange,
}: SearchFormProps): ReactNode {
  const text = useText(bookingText);
  const [typed, setTyped] = useState<{ stop: Stop; query: string } | null>(null);
  const query = typed?.stop === stop ? typed.query : null;
  const matches = useRiderPlaceSearch(query ?? '', stop);
  const firstMatch = matches.places[0];
  const { fix, isDenied } = booking.location;
  const otherEnd = booking[stop === 'pickup' ? 'dropoff' : 'pickup'];

  const { onlyOutsideArea } = matches;
  useEffect(() => onOutsideAreaChange(onlyOutsideArea), [onOutsideAreaChange, onlyOutsideArea]);

  function choose({ label, lat, lng }: Place): void {
    setTyped(null);
    onChoose(stop, { label, lat, lng });
  }

  function chooseFirstMatch(): void {
    if (firstMatch) choose(firstMatch);
  }

  function changeQuery(typedStop: Stop, typedQuery: string): void {
    // Typing activates the field, so that a late GPS fix does not close the search.
    onSearch(typedStop);
    setTyped({ stop: typedStop, query: typedQuery });
  }

  const field = (end: Stop): ReactNode => (
    <PlaceField
      stop={end}
      isActive={end === stop}
      value={(end === stop ? query : null) ?? booking[end]?.label ?? ''}
      placeholder={end === 'pickup' && !fix && !isDenied ? text.locating : undefined}
      onActivate={onSearch}
      onChangeText={changeQuery}
      onSubmit={chooseFirstMatch}
    />
  );

  return (
    <>
      <StopsFrame pickup={field('pickup')} dropoff={field('dropoff')} />
      {query?.trim() ? (
        <PlaceResults
          matches={matches}
          stop={stop}
          from={stop === 'pickup' ? fix?.at : booking.pickup}
          onChoose={choose}
        />
      ) : (
        <PickupNotice booking={booking} stop={stop} />
      )}
      <Row wrap>
        {stop === 'pickup' && (
          <Chip
            role="button"
            icon={LocateFixed}
            label={text.useMyLocation}
            onPress={() => {
              setTyped(null);
              onMyLocation();
            }}
          />
        )}
        <Chip role="button" icon={MapPin} label={text.pinOnMap} onPress={() => onPin(stop)} />
        {!query?.trim() && <SavedPlaceChips stop={stop} onChoose={choose} />}
      </Row>
      {!query?.trim() && <RecentPlaceList stop={stop} otherEnd={otherEnd} onChoose={choose} />}
    </>
  );
}

/** Says why the rider's own location can't be the pick-up. */
function PickupNotice({
  booking: { pickup, location },
  stop,
}: Pick<StopSearchProps, 'booking' | 'stop'>): ReactNode {
  const text = useText(bookingText);
  if (pickup) return !isInServiceArea(pickup, 'pickup') && <OutsideAreaBanner stop="pickup" />;
  if (stop !== 'pickup') return null;
  if (location.fix)
    return (
      <Banner
        tone="accent"
        icon={MapPin}
        title={text.locationRough}
        message={text.locationRoughHint}
      />
    );
  if (!location.isDenied) return null;
  return (
    <Banner
      tone="accent"
      icon={LocateOff}
      title={text.locationOff}
      message={text.locationOffHint}
      action={
        Platform.OS !== 'web' && (
          <Button
            label={text.settings}
            variant="link"
            size="compact"
            onPress={() => void Linking.openSettings()}
          />
        )
      }
    />
  );
}
