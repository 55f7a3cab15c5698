import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { canChangeStop } from '@resort-taxi/domain/stop-change.ts';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { PinPicker } from '../../places/pin-picker.tsx';
import { PlaceSearchBox } from '../../places/place-search-box.tsx';
import { RecentPlaceList } from '../../places/recent-place-list.tsx';
import { useTrip } from '../../sync/use-trip.ts';
import { useText } from '../../text/language.tsx';
import { stopChangeText } from '../../trip/stop-change-text.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { StopChangeReview } from './stop-change-review.tsx';

export function ChangeStopScreen(): ReactNode {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { tripId, stop: stopParam } = useLocalSearchParams<{ tripId: string; stop?: string }>();
  const stop = stopParam === 'pickup' ? 'pickup' : 'dropoff';
  const { data: trip, isError } = useTrip(tripId);
  const returnToTrip = useCallback(() => router.dismissTo(`/trips/${tripId}`), [router, tripId]);

  const isUnavailable = trip ? !canChangeStop(trip.status, stop) : isError;
  useEffect(() => {
    if (isFocused && isUnavailable) returnToTrip();
  }, [isFocused, isUnavailable, returnToTrip]);

  if (trip) return <StopChangeSteps trip={trip} stop={stop} onExit={returnToTrip} />;
  return (
    <Screen back={`/trips/${tripId}`}>
      <LoadingState />
    </Screen>
  );
}

interface StopChangeStepsProps {
  trip: Trip;
  stop: Stop;
  onExit: () => void;
}

/** A pick-up moves only a short way, so it skips the search and starts on the map. */
function StopChangeSteps({ trip, stop, onExit }: StopChangeStepsProps): ReactNode {
  const text = useText(stopChangeText);
  const [isPinning, setPinning] = useState(stop === 'pickup');
  const [place, setPlace] = useState<Place | null>(null);

  if (place) {
    return (
      <StopChangeReview
        trip={trip}
        change={{ stop, place }}
        onBack={() => setPlace(null)}
        onChanged={onExit}
      />
    );
  }
  if (isPinning) {
    return (
      <PinPicker
        stop={stop}
        start={trip[stop] ?? trip.pickup}
        onChoose={setPlace}
        onBack={stop === 'pickup' ? onExit : () => setPinning(false)}
      />
    );
  }
  return (
    <Screen
      title={text.title[stop]}
      back={`/trips/${trip.id}`}
      footer={
        <Button
          label={text.pinOnMap}
          icon={MapPin}
          variant="secondary"
          size="compact"
          onPress={() => setPinning(true)}
        />
      }
    >
      <PlaceSearchBox
        stop={stop}
        label={text.search[stop]}
        hint={trip.dropoff ? text.current(trip.dropoff.label) : undefined}
        onChoose={setPlace}
      >
        <RecentPlaceList stop={stop} otherEnd={trip.dropoff} onChoose={setPlace} />
      </PlaceSearchBox>
    </Screen>
  );
}
