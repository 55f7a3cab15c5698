import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { AddCardDialog } from '../payment/add-card-dialog.tsx';
import { PaymentDialog } from '../payment/payment-dialog.tsx';
import { paymentText } from '../payment/text.ts';
import { usePayment } from '../payment/use-payment.ts';

interface ChargeDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** The state of the mutation that `onConfirm` starts. */
  charge: { isPending: boolean; error: Error | null; reset: () => void };
  onConfirm: (cardId: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a one-off charge to a saved card, which the rider can change or add here. */
export function ChargeDialog({
  title,
  message,
  confirmLabel,
  charge,
  onConfirm,
  onClose,
  children,
}: ChargeDialogProps): ReactNode {
  const text = useText(paymentText);
  const { cardEnding } = useText(tripText);
  const payment = usePayment('card');
  const { card } = payment;
  const [isChoosingCard, setChoosingCard] = useState(false);

  function openCardChoice(): void {
    charge.reset();
    setChoosingCard(true);
  }
  const closeCardChoice = (): void => setChoosingCard(false);

  if (isChoosingCard && !card)
    return (
      <AddCardDialog onAdded={() => Promise.resolve(closeCardChoice())} onClose={closeCardChoice} />
    );
  if (isChoosingCard)
    return (
      <PaymentDialog
        payment={{ ...payment, offered: ['card'] }}
        onChoose={closeCardChoice}
        onClose={closeCardChoice}
      />
    );
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      actions={
        card ? (
          <Button label={confirmLabel} busy={charge.isPending} onPress={() => onConfirm(card.id)} />
        ) : (
          <Button label={text.addCard} busy={payment.isLoading} onPress={openCardChoice} />
        )
      }
    >
      {children}
      {card && (
        <ListRow
          icon={CreditCard}
          title={cardEnding(card.last4)}
          trailing={
            <Text weight={700} color="accent">
              {text.change}
            </Text>
          }
          disabled={charge.isPending}
          onPress={openCardChoice}
        />
      )}
      {charge.error && <Banner tone="danger" title={charge.error.message} />}
    </Dialog>
  );
}
