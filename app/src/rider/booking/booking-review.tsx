import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps, ReactNode } from 'react';
import { PickupNote } from '../../places/pickup-note.tsx';
import { isRefusal } from '../../sync/errors.ts';
import { useText } from '../../text/language.tsx';
import { ReconnectingBanner } from '../../trip/reconnecting-banner.tsx';
import { BackButton } from '../../ui/back-button.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { StopLabel, StopsFrame } from '../../ui/stops.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { uiText } from '../../ui/ui-text.ts';
import { PaymentRow } from '../payment/payment-row.tsx';
import { BookingMap } from './booking-map.tsx';
import { OptionChips } from './option-chips.tsx';
import { Price } from './price.tsx';
import type { StopActions } from './stop-search.tsx';
import { bookingText } from './text.ts';
import type { Booking } from './use-booking.ts';

interface BookingReviewProps extends StopActions, Record<Stop, Place> {
  booking: Booking;
}

export function BookingReview({
  booking,
  onSearch,
  onPin,
  onMyLocation,
  ...stops
}: BookingReviewProps): ReactNode {
  const text = useText(bookingText);
  const stopNames = useText(uiText);
  const { isShort } = useBreakpoints();
  const { failure, isRequesting } = booking;
  const optionError = booking.fitError ?? booking.plan.error;
  const createLabel = booking.schedule.mode === 'now' ? text.requestRide : text.reserveRide;

  const stopRow = (stop: Stop, shortcut: ComponentProps<typeof IconButton>): ReactNode => (
    <Row fill style={{ gap: 0, marginRight: -space.md }}>
      <Touchable
        aria-label={`${stopNames[stop]} ${stops[stop].label}`}
        disabled={isRequesting}
        style={{ flex: 1, flexDirection: 'row' }}
        onPress={() => onSearch(stop)}
      >
        <StopLabel kind={stop} label={stops[stop].label} isCompact={isShort} />
      </Touchable>
      <IconButton color="muted" disabled={isRequesting} {...shortcut} />
    </Row>
  );

  return (
    <MapScreen
      frameBeside={isShort ? 'left' : undefined}
      map={(insets) => <BookingMap {...stops} booking={booking} insets={insets} />}
      top={<BackButton floating back="/ride" />}
      banner={<ReconnectingBanner />}
      footer={
        <>
          {failure && !optionError && (
            <Banner
              tone="danger"
              title={failure.message}
              message={
                isRefusal(failure, cardRefusals.card_declined) ? text.declinedHint : undefined
              }
            />
          )}
          <PaymentRow
            payment={booking.payment}
            disabled={isRequesting}
            onChoose={(paymentMethod) => booking.choose({ paymentMethod })}
          />
          <Button
            label={booking.existing ? text.saveChanges : createLabel}
            disabled={!booking.canRequest}
            busy={isRequesting}
            onPress={booking.request}
          />
        </>
      }
    >
      <StopsFrame
        pickup={stopRow('pickup', {
          icon: LocateFixed,
          label: text.useMyLocation,
          onPress: onMyLocation,
        })}
        dropoff={stopRow('dropoff', {
          icon: MapPin,
          label: text.pinOnMap,
          onPress: () => onPin('dropoff'),
        })}
      />
      {!isShort && <PickupNote pickup={stops.pickup} />}
      {optionError ? (
        <Banner title={optionError} />
      ) : (
        <Price booking={booking} pickup={stops.pickup} />
      )}
      <OptionChips booking={booking} />
      {isShort && <PickupNote pickup={stops.pickup} />}
    </MapScreen>
  );
}
