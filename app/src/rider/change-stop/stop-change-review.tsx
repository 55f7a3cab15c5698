import { stopRoutes, type StopChange } from '@resort-taxi/domain/contract/stops.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isFinal } from '../../sync/errors.ts';
import { useRead } from '../../sync/use-read.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { ReconnectingBanner } from '../../trip/reconnecting-banner.tsx';
import { stopChangeText } from '../../trip/stop-change-text.ts';
import { StopQuoteSummary } from '../../trip/stop-quote-summary.tsx';
import { tripText } from '../../trip/text.ts';
import { BackButton } from '../../ui/back-button.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import type { MapPin } from '../../ui/map/map-props.ts';
import { TaxiMap } from '../../ui/map/taxi-map';
import { Stops } from '../../ui/stops.tsx';
import { Text } from '../../ui/text.tsx';
import { useCardAuthentication } from '../payment/use-card-authentication.ts';

interface StopChangeReviewProps {
  trip: Trip;
  change: StopChange;
  onBack: () => void;
  onChanged: () => void;
}

export function StopChangeReview({
  trip,
  change,
  onBack,
  onChanged,
}: StopChangeReviewProps): ReactNode {
  const text = useText(stopChangeText);
  const { routeMap, noDestination } = useText(tripText);
  const input = { params: { id: trip.id }, body: change };
  const quote = useRead(stopRoutes.quote, input);
  const { mutateAsync: sendChange } = useWrite(stopRoutes.change);
  const sendWithAuthentication = useCardAuthentication();
  const changeStop = useMutation({
    mutationFn: () => sendWithAuthentication(() => sendChange(input)),
  });

  const pickup = change.stop === 'pickup' ? change.place : trip.pickup;
  const dropoff = change.stop === 'dropoff' ? change.place : trip.dropoff;
  const pins: MapPin[] = [{ id: 'pickup', kind: 'pickup', at: pickup }];
  if (dropoff) pins.push({ id: 'dropoff', kind: 'dropoff', at: dropoff });
  const path = quote.data?.path ?? [];

  return (
    <MapScreen
      map={(insets) => (
        <TaxiMap
          label={routeMap}
          pins={pins}
          lines={[{ kind: 'route', points: path }]}
          frame={[...pins.map(({ at }) => at), ...path]}
          insets={insets}
        />
      )}
      top={<BackButton floating back={onBack} />}
      banner={<ReconnectingBanner />}
      footer={
        <>
          {changeStop.error && (
            <Banner
              tone="danger"
              title={changeStop.error.message}
              message={isFinal(changeStop.error) ? text.unchanged : undefined}
            />
          )}
          <Button
            label={text.confirm[change.stop]}
            disabled={!quote.isSuccess}
            busy={changeStop.isPending}
            onPress={() => changeStop.mutate(undefined, { onSuccess: onChanged })}
          />
        </>
      }
    >
      <Text variant="heading" heading={1}>
        {text.title[change.stop]}
      </Text>
      <StopQuoteSummary trip={trip} stop={change.stop} quote={quote} />
      <Stops pickup={pickup.label} dropoff={dropoff?.label ?? noDestination} />
    </MapScreen>
  );
}
