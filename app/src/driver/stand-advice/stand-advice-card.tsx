import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Announcer } from '../../ui/announcer.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { NavigateButton } from '../trip/navigate-button.tsx';
import { standAdviceText } from './text.ts';
import { useStandAdvice } from './use-stand-advice.ts';

export function StandAdviceCard({ cab }: { cab: LatLng | null }): ReactNode {
  const text = useText(standAdviceText);
  const format = useFormat();
  const advice = useStandAdvice();
  if (!advice) return null;
  const { stand } = advice;
  const headline = stand?.label ?? text.stay;
  return (
    <Card role="group" aria-label={text.title}>
      <Row wrap>
        <Column style={styles.summary}>
          <Text variant="secondary" color="muted">
            {text.title}
          </Text>
          <Text variant="row" weight={700}>
            {headline}
          </Text>
          {stand && cab && (
            <Text variant="secondary" color="muted">
              {text.distance(format.distance(metresBetween(cab, stand)))}
            </Text>
          )}
          <Announcer message={`${text.title}, ${headline}`} />
        </Column>
        {stand && <NavigateButton to={stand} variant="outline" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 120 } });
