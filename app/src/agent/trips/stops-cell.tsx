import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import type { ReactNode } from 'react';
import { useNeedLabels } from '../../ride-options/needs.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { CellText } from '../parts/cell-text.tsx';
import { partsText } from '../parts/text.ts';

/** The stops, with an icon for each need that limits which cabs are offered the trip. */
export function StopsCell({ trip: { pickup, dropoff, needs } }: { trip: TripSummary }): ReactNode {
  const { toPlace } = useText(partsText);
  const { noDestination } = useText(tripText);
  const [, ...equipmentNeeds] = useNeedLabels(needs);
  return (
    <Row gap="xs" style={{ width: '100%' }}>
      <Column fill>
        <CellText
          primary={pickup.label}
          secondary={dropoff ? toPlace(dropoff.label) : noDestination}
        />
      </Column>
      <Column gap="xs">
        {equipmentNeeds.map(({ icon, label }) => (
          <Column key={label} accessible role="img" aria-label={label}>
            <Icon icon={icon} color="accent" size={16} />
          </Column>
        ))}
      </Column>
    </Row>
  );
}
