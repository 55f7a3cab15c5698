import type { Place } from '@resort-taxi/domain/geo.ts';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo, type ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Card } from '../ui/card.tsx';
import { Icon } from '../ui/icon.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { space } from '../ui/tokens.ts';
import { placesText } from './text.ts';
import { usePlaces } from './use-places.ts';

/** The company's note on where to meet at `pickup`. Renders nothing if there is none. */
export function PickupNote({ pickup }: { pickup: Place }): ReactNode {
  const text = useText(placesText);
  const places = usePlaces();
  // By label rather than position, which neighbouring hotels can share.
  const note = useMemo(
    () => places.find(({ label }) => label === pickup.label)?.pickupNote,
    [places, pickup.label],
  );
  if (!note) return null;
  return (
    <Card style={{ paddingVertical: space.sm }}>
      <Row accessible gap="md">
        <Icon icon={Signpost} color="accent" />
        <Column fill>
          <Text variant="caption" color="muted">
            {text.pickupNote}
          </Text>
          <Text weight={600}>{note}</Text>
        </Column>
      </Row>
    </Card>
  );
}
