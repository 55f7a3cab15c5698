import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { useDialogForm } from '../parts/use-dialog-form.ts';
import { agentBillingText } from './text.ts';

interface ManualRefundDialogProps {
  tripId: string;
  amountCents: number;
  onClose: () => void;
}

export function ManualRefundDialog({
  tripId,
  amountCents,
  onClose,
}: ManualRefundDialogProps): ReactNode {
  const text = useText(agentBillingText);
  const { money } = useFormat();
  const recordRefund = useWrite(billingRoutes.recordManualRefund);
  // Fixed when the dialog opens, so a retry repeats the same request.
  const [initialValues] = useState(() => ({ id: randomUUID(), amountCents }));
  const dialogForm = useDialogForm(`manual-refund-${tripId}`, {
    initialValues,
    onSubmit: (body) => recordRefund.mutateAsync({ params: { id: tripId }, body }),
    onClose,
  });
  return (
    <FormDialog
      dialogForm={dialogForm}
      title={text.markPaidBack}
      message={text.markPaidBackMessage(money(initialValues.amountCents))}
      submitLabel={text.markPaidBack}
    />
  );
}
