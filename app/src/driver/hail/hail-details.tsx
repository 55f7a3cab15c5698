import type { Quote } from '@resort-taxi/domain/contract/quotes.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import type { ReactNode } from 'react';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { StopMark } from '../../ui/stops.tsx';
import { Text } from '../../ui/text.tsx';
import { uiText } from '../../ui/ui-text.ts';
import { hailText } from './text.ts';

export function StopRow({
  stop,
  label,
  action,
}: {
  stop: Stop;
  label: string;
  action?: ReactNode;
}): ReactNode {
  const text = useText(uiText);
  return (
    <Row gap="md">
      <StopMark kind={stop} />
      <Column fill accessible>
        <Text variant="secondary" color="muted">
          {text[stop]}
        </Text>
        <Text variant="row">{label}</Text>
      </Column>
      {action}
    </Row>
  );
}

export function HailEstimate({
  quote,
  isLoading,
}: {
  quote: Quote | null;
  isLoading: boolean;
}): ReactNode {
  const text = useText(hailText);
  const format = useFormat();
  if (!quote) {
    return (
      <Column role="status">
        <Text color="muted">{isLoading ? text.estimating : text.noEstimate}</Text>
      </Column>
    );
  }
  return (
    <Column role="status" accessible>
      <Text variant="secondary" color="muted">
        {text.estimate}
      </Text>
      <Row wrap align="baseline" justify="space-between">
        <Text variant="display">{format.money(quote.totalCents)}</Text>
        <Text variant="heading">
          {format.km(quote.distanceKm)} · {format.duration(quote.minutes * 60)}
        </Text>
      </Row>
      <Text color="muted">{text.maximum(format.money(quote.holdCents))}</Text>
    </Column>
  );
}
