import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { PaymentDialog, type PaymentChoiceProps } from './payment-dialog.tsx';
import { paymentText } from './text.ts';

export function PaymentRow({
  payment,
  onChoose,
  disabled,
}: PaymentChoiceProps & { disabled: boolean }): ReactNode {
  const text = useText(paymentText);
  const { cardEnding, payDriver } = useText(tripText);
  const { isShort } = useBreakpoints();
  const [isChoosing, setChoosing] = useState(false);
  // Without cards, paying the driver is the only method.
  const canChange = payment.offered.includes('card');

  function getLabels(): { title: string; subtitle?: string } {
    if (payment.card) return { title: cardEnding(payment.card.last4), subtitle: text.cardHint };
    if (payment.method) return { title: payDriver, subtitle: text.driverHint };
    return { title: payment.isLoading ? text.payment : text.addCard };
  }

  const { title, subtitle } = getLabels();
  const icon = payment.method === 'driver' ? Banknote : CreditCard;
  return (
    <>
      <ListRow
        title={title}
        {...(isShort ? { leading: <Icon icon={icon} /> } : { icon, subtitle })}
        trailing={
          canChange && payment.method ? (
            <Text weight={700} color="accent">
              {text.change}
            </Text>
          ) : undefined
        }
        disabled={disabled}
        onPress={canChange ? () => setChoosing(true) : undefined}
      />
      {isChoosing && (
        <PaymentDialog
          payment={payment}
          onClose={() => setChoosing(false)}
          onChoose={(method) => {
            onChoose(method);
            setChoosing(false);
          }}
        />
      )}
    </>
  );
}
