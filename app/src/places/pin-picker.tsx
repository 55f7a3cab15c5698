import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import { isInServiceArea, type Stop } from '@resort-taxi/domain/service-area.ts';
import { useState, type ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { BackButton } from '../ui/back-button.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { MapScreen } from '../ui/map-screen.tsx';
import { TaxiMap } from '../ui/map/taxi-map';
import { StopMark } from '../ui/stops.tsx';
import { Text } from '../ui/text.tsx';
import { OutsideAreaBanner } from './outside-area-banner.tsx';
import { placesText } from './text.ts';
import { useNamedPoint } from './use-places.ts';

interface PinPickerProps {
  stop: Stop;
  /** Where the pin stands at first. */
  start: LatLng;
  onChoose: (place: Place) => void;
  onBack: () => void;
}

export function PinPicker({ stop, start, onChoose, onBack }: PinPickerProps): ReactNode {
  const text = useText(placesText);
  // Kept from the first render, so that a late GPS fix doesn't pull the map from under the finger.
  const [frame] = useState([start]);
  const [point, setPoint] = useState(start);
  const place = useNamedPoint(point);
  const isServed = isInServiceArea(point, stop);

  return (
    <MapScreen
      map={(insets) => (
        <TaxiMap
          label={text.pinMap}
          frame={frame}
          insets={insets}
          picker={{ kind: stop, onPick: setPoint }}
        />
      )}
      top={<BackButton floating back={onBack} />}
      footer={
        <Button
          label={text.confirm[stop]}
          disabled={!isServed}
          onPress={() => place && onChoose(place)}
        />
      }
    >
      <Column gap="xs">
        <Text variant="title" heading={1}>
          {text.pinTitle[stop]}
        </Text>
        <Text variant="secondary" color="muted">
          {text.pinHint}
        </Text>
      </Column>
      {/* One height for both, because a sheet that grew would shift the pin. */}
      <Column justify="center" style={{ minHeight: 72 }}>
        {isServed ? (
          <Card role="status">
            <Row gap="md">
              <StopMark kind={stop} />
              <Text variant="row" numberOfLines={1}>
                {place?.label}
              </Text>
            </Row>
          </Card>
        ) : (
          <OutsideAreaBanner stop={stop} />
        )}
      </Column>
    </MapScreen>
  );
}
