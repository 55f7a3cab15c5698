import { place } from '@resort-taxi/domain/contract/fields.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import { isInServiceArea, type Stop } from '@resort-taxi/domain/service-area.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PinPicker } from '../../places/pin-picker.tsx';
import { useCurrentTrip } from '../../sync/use-trip.ts';
import { BookingReview } from './booking-review.tsx';
import { StopSearch } from './stop-search.tsx';
import { useBooking, type Booking, type Choices } from './use-booking.ts';

export function BookingScreen(): ReactNode {
  return <BookingFlow preset={{ dropoff: useLinkedDropoff() }} />;
}

interface BookingFlowProps {
  preset?: Partial<Choices>;
  /** The reservation to change. */
  existing?: Booking['existing'];
}

/** Asks for whichever stop is missing or being changed, and otherwise shows the price. */
export function BookingFlow({ preset = {}, existing }: BookingFlowProps): ReactNode {
  const booking = useBooking(preset, existing);
  const currentTrip = useCurrentTrip();
  const [searching, setSearching] = useState<Stop | null>(null);
  const [pinning, setPinning] = useState<Stop | null>(null);
  const { pickup, dropoff } = booking;
  const trip = booking.trip ?? currentTrip.data;

  function choose(stop: Stop, chosen: Place | null): void {
    booking.choose({ [stop]: chosen });
    setSearching(null);
    setPinning(null);
  }

  function followMe(): void {
    booking.location.askAgain();
    choose('pickup', null);
  }

  if (trip && booking.schedule.mode === 'now') return <Redirect href={`/trips/${trip.id}`} />;
  if (pinning) {
    return (
      <PinPicker
        stop={pinning}
        start={pinStart(booking, pinning)}
        onChoose={(pinned) => choose(pinning, pinned)}
        onBack={() => setPinning(null)}
      />
    );
  }
  if (pickup && dropoff && !searching) {
    return (
      <BookingReview
        booking={booking}
        pickup={pickup}
        dropoff={dropoff}
        onSearch={setSearching}
        onPin={setPinning}
        onMyLocation={followMe}
      />
    );
  }
  return (
    <StopSearch
      booking={booking}
      stop={searching ?? (dropoff ? 'pickup' : 'dropoff')}
      back={pickup && dropoff ? () => setSearching(null) : '/ride'}
      onSearch={setSearching}
      onPin={setPinning}
      onMyLocation={followMe}
      onChoose={choose}
    />
  );
}

function pinStart(booking: Booking, stop: Stop): LatLng {
  const likely = [booking[stop], booking.location.fix?.at, booking.pickup];
  return likely.find((point) => point && isInServiceArea(point, stop)) ?? town.centre;
}

/** A recent place tapped on Home comes in the address. */
function useLinkedDropoff(): Place | null {
  const { label, lat, lng } = useLocalSearchParams();
  return place.safeParse({ label, lat: Number(lat), lng: Number(lng) }).data ?? null;
}
