import { bookingRoutes, type Booking } from '@resort-taxi/domain/contract/bookings.ts';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useConfig } from '../../sync/use-config.ts';
import { useRead } from '../../sync/use-read.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { RadioRow } from '../parts/radio-row.tsx';
import { partsText } from '../parts/text.ts';
import { needsPromise } from './needs-promise.ts';
import { bookingsText } from './text.ts';

export function PromisePanel({
  booking,
  style,
}: {
  booking: Booking;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const text = useText(bookingsText);
  const { cabName, seatCount } = useText(partsText);
  const { matchRadiusKm } = useConfig();
  const params = { id: booking.id };
  const drivers = useRead(bookingRoutes.listFittingDrivers, { params });
  const promise = useWrite(bookingRoutes.promise);
  const selectedDriverId = promise.isPending
    ? promise.variables.body.driverId
    : (booking.promisedDriver?.id ?? null);

  function renderOption(driverId: string | null, title: string, subtitle?: string): ReactNode {
    return (
      <RadioRow
        key={driverId}
        title={title}
        subtitle={subtitle}
        isSelected={driverId === selectedDriverId}
        onPress={() => promise.mutate({ params, body: { driverId } })}
      />
    );
  }

  return (
    <Panel title={text.promisedTo} style={style}>
      <Text variant="secondary" color="muted">
        {text.promiseHint}
      </Text>
      {needsPromise(booking, matchRadiusKm) && (
        <Banner title={text.remotePickup} message={text.remotePickupHint} />
      )}
      <FieldError message={promise.error?.message} />
      {drivers.data && (
        <View role="radiogroup" aria-label={text.promisedTo}>
          {renderOption(null, text.anyCab)}
          {drivers.data.items.map(({ id, name, cabNumber, vehicleMake, seats }) =>
            renderOption(id, name, joinDetails(cabName(cabNumber), vehicleMake, seatCount(seats))),
          )}
        </View>
      )}
      {!drivers.data && <QueryFallback query={drivers} />}
    </Panel>
  );
}
