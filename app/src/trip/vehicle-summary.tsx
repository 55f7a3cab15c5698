import type { Vehicle } from '@resort-taxi/domain/contract/trip.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { Plate } from './plate.tsx';

const cabLabel = catalogue({ en: 'Cab', fr: 'Taxi' });

interface VehicleSummaryProps {
  vehicle: Pick<Vehicle, 'cabNumber' | 'vehicleMake' | 'vehicleColour' | 'plate'>;
}

/** What identifies a cab from the outside. */
export function VehicleSummary({ vehicle }: VehicleSummaryProps): ReactNode {
  const label = useText(cabLabel);
  return (
    <Row wrap>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 100 }}>
        <Text variant="row">{vehicle.vehicleMake}</Text>
        <Text variant="secondary" color="muted">
          {`${vehicle.vehicleColour} · ${label} ${vehicle.cabNumber}`}
        </Text>
      </Column>
      <Plate plate={vehicle.plate} />
    </Row>
  );
}
