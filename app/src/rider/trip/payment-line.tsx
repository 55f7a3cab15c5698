import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';
import { liveText } from './text.ts';

export function PaymentLine({ trip: { card, estimate } }: { trip: Trip }): ReactNode {
  const text = useText(liveText);
  const { cardEnding, payDriver } = useText(tripText);
  const format = useFormat();
  return (
    <Row style={{ paddingVertical: space.xs }}>
      <Icon icon={card ? CreditCard : Banknote} />
      <Text style={{ flexGrow: 1 }}>{card ? cardEnding(card.last4) : payDriver}</Text>
      {estimate && (
        <Text variant="secondary" color="muted" align="right">
          {text.approx}{' '}
          <Text variant="row" weight={700}>
            {format.money(estimate.totalCents)}
          </Text>
        </Text>
      )}
    </Row>
  );
}
