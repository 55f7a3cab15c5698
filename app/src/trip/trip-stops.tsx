import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { StopMark } from '../ui/stops.tsx';
import { Text } from '../ui/text.tsx';
import { tripText } from './text.ts';

/** From and to, on a line each. */
export function TripStops({ trip, withTimes }: { trip: Trip; withTimes?: boolean }): ReactNode {
  const text = useText(tripText);
  const format = useFormat();
  const stops = [
    { kind: 'pickup', label: trip.pickup.label, at: trip.startedAt },
    {
      kind: 'dropoff',
      label: trip.dropoff?.label ?? text.noDestination,
      at: trip.startedAt && trip.endedAt,
    },
  ] as const;
  return (
    <Column gap="sm">
      {stops.map(({ kind, label, at }) => (
        <Row key={kind} gap="md">
          <StopMark kind={kind} />
          {withTimes && at ? (
            <Row fill wrap style={styles.timedStop}>
              <Text weight={600} style={styles.timedLabel}>
                {label}
              </Text>
              <Text variant="secondary" color="muted" tabular>
                {format.time(at)}
              </Text>
            </Row>
          ) : (
            <Text weight={600}>{label}</Text>
          )}
        </Row>
      ))}
    </Column>
  );
}

// With large text, the time wraps under the label.
const styles = StyleSheet.create({
  timedStop: { rowGap: 0 },
  timedLabel: { flexGrow: 1, flexBasis: 150 },
});
