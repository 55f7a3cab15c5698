import type { TimelineEntry } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../text/format.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import { getActionName } from '../parts/action-names.ts';
import { getSecondsSince } from '../parts/cab-state.ts';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { agentTripText } from './text.ts';

export function TripTimeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const text = useText(agentTripText);
  const language = useLanguage();
  const format = useFormat();
  const { colors } = useTheme();
  const eventNames = { ...useText(tripText).status, ...text.events };
  return (
    <Panel title={text.timeline}>
      <Column role="list" aria-label={text.timeline} gap="md">
        {entries.map((entry, index) => {
          const isAction = entry.type === 'action';
          const previousAt = entries[index - 1]?.at ?? entry.at;
          const elapsedSeconds = getSecondsSince(previousAt, Date.parse(entry.at));
          const details = joinDetails(entry.userName, isAction && entry.reason);
          return (
            <Row key={index} role="listitem" gap="md" align="flex-start">
              <Text variant="secondary" color="muted" tabular style={styles.time}>
                {format.time(entry.at)}
              </Text>
              <View
                style={[styles.dot, { backgroundColor: colors[isAction ? 'warn' : 'accent'] }]}
              />
              <Column fill>
                <Text variant="secondary" weight={600}>
                  {isAction ? getActionName(entry.action, language) : eventNames[entry.kind]}
                </Text>
                {details ? (
                  <Text variant="secondary" color="muted">
                    {details}
                  </Text>
                ) : null}
              </Column>
              {elapsedSeconds >= 1 && (
                <Text variant="secondary" color="muted" tabular>
                  +{format.stopwatch(elapsedSeconds)}
                </Text>
              )}
            </Row>
          );
        })}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 76 },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radius.full },
});
