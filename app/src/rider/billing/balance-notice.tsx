import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useState, type ReactNode } from 'react';
import { useConfig } from '../../sync/use-config.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useCardMutation } from '../payment/use-card-mutation.ts';
import { ChargeDialog } from './charge-dialog.tsx';
import { riderBillingText } from './text.ts';

/** Shows a receipt's unpaid balance with the action to pay it. Renders nothing otherwise. */
export function BalanceNotice({ trip }: { trip: Trip }): ReactNode {
  const text = useText(riderBillingText);
  const { money } = useFormat();
  const showToast = useToast();
  const acceptsCards = useConfig().paymentMethods.includes('card');
  const [isOpen, setOpen] = useState(false);
  const { mutateAsync: sendPayment } = useWrite(billingRoutes.pay);
  const charge = useCardMutation(async (id, cardId: string) => {
    await sendPayment({ params: { id: trip.id }, body: { id, cardId } });
    setOpen(false);
    showToast(text.paid);
  });

  const isBeingCharged = trip.paymentStatus === 'authorized' && !isOpen;
  if (trip.owingCents === 0 || isBeingCharged) return null;

  const cause = trip.paymentStatus === 'failed' ? text.chargeFailed : text.feeOwing;
  return (
    <Column gap="sm">
      <Banner
        title={text.unpaid(money(trip.owingCents))}
        message={acceptsCards ? cause : `${cause} ${text.payAtOffice}`}
      />
      {acceptsCards && <Button label={text.payByCard} onPress={() => setOpen(true)} />}
      {isOpen && (
        <ChargeDialog
          title={text.payByCard}
          message={text.unpaid(money(trip.owingCents))}
          confirmLabel={text.pay(money(trip.owingCents))}
          charge={charge}
          onConfirm={charge.mutate}
          onClose={() => setOpen(false)}
        />
      )}
    </Column>
  );
}
