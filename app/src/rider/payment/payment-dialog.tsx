import { cardRoutes, type Card } from '@resort-taxi/domain/contract/cards.ts';
import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { useMutation } from '@tanstack/react-query';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSync } from '../../sync/context.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { AddCardDialog } from './add-card-dialog.tsx';
import { paymentText } from './text.ts';
import type { Payment } from './use-payment.ts';

export interface PaymentChoiceProps {
  payment: Payment;
  onChoose: (method: PaymentMethod) => void;
}

export function PaymentDialog({
  payment,
  onChoose,
  onClose,
}: PaymentChoiceProps & { onClose: () => void }): ReactNode {
  const text = useText(paymentText);
  const { cardEnding, payDriver } = useText(tripText);
  const { api, reads } = useSync();
  const [isAdding, setAdding] = useState(false);

  /** The server charges the default card, so Booking must know which it is before it goes on. */
  async function payByDefaultCard(): Promise<void> {
    reads.put(cardRoutes.list, {}, await api.call(cardRoutes.list, {}));
    onChoose('card');
  }

  const chooseCard = useMutation({
    async mutationFn({ id }: Card) {
      await api.call(cardRoutes.makeDefault, { params: { id } });
      await payByDefaultCard();
    },
  });

  if (isAdding)
    return <AddCardDialog onAdded={payByDefaultCard} onClose={() => setAdding(false)} />;
  return (
    <Dialog
      title={text.payment}
      onClose={onClose}
      actions={
        payment.offered.includes('card') && (
          <Button
            label={text.addCard}
            icon={Plus}
            variant="secondary"
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <View role="radiogroup" aria-label={text.payment}>
        {payment.cards.map((card) => (
          <Choice
            key={card.id}
            icon={CreditCard}
            title={cardEnding(card.last4)}
            subtitle={card.brand.toUpperCase()}
            isChosen={card === payment.card}
            disabled={chooseCard.isPending}
            onPress={() => chooseCard.mutate(card)}
          />
        ))}
        {payment.offered.includes('driver') && (
          <Choice
            icon={Banknote}
            title={payDriver}
            subtitle={text.driverHint}
            isChosen={payment.method === 'driver'}
            disabled={chooseCard.isPending}
            onPress={() => onChoose('driver')}
          />
        )}
      </View>
      {chooseCard.error && <Banner tone="danger" title={chooseCard.error.message} />}
    </Dialog>
  );
}

function Choice({
  isChosen,
  ...row
}: ComponentProps<typeof ListRow> & { isChosen: boolean }): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      tone={isChosen ? 'accent' : 'neutral'}
      trailing={isChosen && <Icon icon={Check} color="accent" />}
      {...row}
    />
  );
}
