import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { agentBillingText } from './text.ts';

interface ManualPaymentDialogProps {
  tripId: string;
  owingCents: number;
  onClose: () => void;
}

export function ManualPaymentDialog({
  tripId,
  owingCents,
  onClose,
}: ManualPaymentDialogProps): ReactNode {
  const text = useText(agentBillingText);
  const { money } = useFormat();
  const recordPayment = useWrite(billingRoutes.recordManualPayment);
  // Fixed when the dialog opens, so the server refuses it if the balance changes meanwhile.
  const [amountCents] = useState(owingCents);
  return (
    <ReasonDialog
      draftKey={`manual-payment-${tripId}`}
      title={text.markPaid}
      message={text.markPaidMessage(money(amountCents))}
      confirmLabel={text.markPaid}
      onConfirm={(reason) =>
        recordPayment.mutateAsync({ params: { id: tripId }, body: { amountCents, reason } })
      }
      onClose={onClose}
    />
  );
}
