import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useImageSource } from '../../sync/use-image-source.ts';
import { useText } from '../../text/language.tsx';
import { Plate } from '../../trip/plate.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';
import { liveText } from './text.ts';

/** Takes the rest of its row, and sends its neighbour to the next line rather than be crushed. */
const roomy = { flexGrow: 1, flexShrink: 1, flexBasis: 100 };

interface DriverCardProps {
  driver: NonNullable<Trip['driver']>;
  isPlateFirst: boolean;
}

export function DriverCard({ driver, isPlateFirst }: DriverCardProps): ReactNode {
  const text = useText(liveText);
  const photo = useImageSource(driver.photoUrl);
  const features = [
    driver.vehicleColour,
    driver.hasSkiRack && text.skiRack,
    driver.hasRamp && text.ramp,
  ];
  return (
    <Card
      style={{
        paddingVertical: space.md,
        flexDirection: isPlateFirst ? 'column-reverse' : 'column',
      }}
    >
      <Row gap="md">
        <Avatar name={driver.name} photo={photo} />
        <Column fill>
          <Text variant="heading">{driver.name}</Text>
          <Row wrap>
            <Text variant="secondary" color="muted">
              {text.cab(driver.cabNumber)}
            </Text>
            {driver.verified && <Pill tone="ok" icon={BadgeCheck} label={text.verified} />}
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row wrap>
        <Column style={roomy}>
          <Text variant="row">{driver.vehicleMake}</Text>
          <Text variant="secondary" color="muted">
            {features.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Plate plate={driver.plate} />
      </Row>
    </Card>
  );
}
