import { getMaxTipCents, MIN_CHARGE_CENTS } from '@resort-taxi/domain/billing.ts';
import { billingRoutes, type Bill } from '@resort-taxi/domain/contract/billing.ts';
import { parseDollars } from '@resort-taxi/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useCardMutation } from '../payment/use-card-mutation.ts';
import { ChargeDialog } from './charge-dialog.tsx';
import { riderBillingText } from './text.ts';

/** BC forbids asking for a tip, so this is a plain link and suggests no amount. */
export function TipAction({ tripId, bill }: { tripId: string; bill: Bill }): ReactNode {
  const text = useText(riderBillingText);
  const { money } = useFormat();
  const showToast = useToast();
  const [isOpen, setOpen] = useState(false);
  const [amount, setAmount] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  const { mutateAsync: sendTip } = useWrite(billingRoutes.tip);
  const charge = useCardMutation(async (id, tip: { cardId: string; amountCents: number }) => {
    await sendTip({ params: { id: tripId }, body: { id, ...tip } });
    setOpen(false);
    showToast(text.tipAdded);
  });

  const amountCents = parseDollars(amount) ?? 0;
  const maxCents = getMaxTipCents(bill.totalCents);
  const isValid = amountCents >= MIN_CHARGE_CENTS && amountCents <= maxCents;

  function submitTip(cardId: string): void {
    setSubmitted(true);
    if (isValid) charge.mutate({ cardId, amountCents });
  }

  return (
    <>
      <Button variant="link" size="compact" label={text.addTip} onPress={() => setOpen(true)} />
      {isOpen && (
        <ChargeDialog
          title={text.addTip}
          message={text.tipMessage}
          confirmLabel={isValid ? text.confirmTip(money(amountCents)) : text.addTip}
          charge={charge}
          onConfirm={submitTip}
          onClose={() => setOpen(false)}
        >
          <TextField
            autoFocus
            label={text.tipAmount}
            inputMode="decimal"
            value={amount}
            onChangeText={setAmount}
            error={
              isSubmitted && !isValid
                ? text.tipRange(money(MIN_CHARGE_CENTS), money(maxCents))
                : null
            }
          />
        </ChargeDialog>
      )}
    </>
  );
}
