import {
  billingRoutes,
  creditNoteRequestSchema,
  type Bill,
} from '@resort-taxi/domain/contract/billing.ts';
import { formatDollars, parseDollars } from '@resort-taxi/domain/money.ts';
import { randomUUID } from 'expo-crypto';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { partsText } from '../parts/text.ts';
import { agentBillingText } from './text.ts';

const requestFields = creditNoteRequestSchema.shape;

function createFormSchema(maxCents: number): z.ZodType {
  return z.object({
    amount: z.string().transform(parseDollars).pipe(requestFields.amountCents.max(maxCents)),
    reason: requestFields.reason,
  });
}

function CreditEffect({ bill, amountCents }: { bill: Bill; amountCents: number }): ReactNode {
  const text = useText(agentBillingText);
  const { money } = useFormat();
  const waivedCents = Math.min(amountCents, bill.owingCents);
  const refundCents = amountCents - waivedCents;
  const describeRefund = bill.cardPayments.length > 0 ? text.cardPart : text.manualPart;
  return (
    <>
      {waivedCents > 0 && <Text>{text.waivedPart(money(waivedCents))}</Text>}
      {refundCents > 0 && <Text>{describeRefund(money(refundCents))}</Text>}
    </>
  );
}

interface CreditNoteDialogProps {
  tripId: string;
  bill: Bill;
  /** "Refund" or "Waive". */
  actionLabel: string;
  onClose: () => void;
}

export function CreditNoteDialog({
  tripId,
  bill,
  actionLabel,
  onClose,
}: CreditNoteDialogProps): ReactNode {
  const text = { ...useText(partsText), ...useText(agentBillingText) };
  const { money } = useFormat();
  const showToast = useToast();
  const issueCreditNote = useWrite(billingRoutes.issueCreditNote);
  // One id per opened dialog, so a retry after a lost response cannot refund twice.
  const [id] = useState(randomUUID);

  function handleSuccess(): void {
    showToast(text.creditNoteIssued);
    onClose();
  }

  const form = useFormik({
    initialValues: { amount: formatDollars(bill.owingCents || bill.creditableCents), reason: '' },
    validate: validateWith(createFormSchema(bill.creditableCents), {
      amount: text.amountRange(money(1), money(bill.creditableCents)),
      reason: text.reasonMissing,
    }),
    onSubmit: ({ amount, reason }) => {
      const body = { id, reason, amountCents: parseDollars(amount) ?? 0 };
      issueCreditNote.mutate({ params: { id: tripId }, body }, { onSuccess: handleSuccess });
    },
  });
  const amountCents = parseDollars(form.values.amount) ?? 0;
  const isAmountValid = amountCents > 0 && amountCents <= bill.creditableCents;
  const submitForm = (): void => void form.submitForm();

  return (
    <FormDialog
      title={actionLabel}
      message={text.creditNoteMessage}
      onClose={onClose}
      submitLabel={isAmountValid ? `${actionLabel} ${money(amountCents)}` : actionLabel}
      request={issueCreditNote}
      onSubmit={submitForm}
    >
      <FormikProvider value={form}>
        <FormField
          name="amount"
          label={text.amount}
          hint={text.amountHint(money(bill.creditableCents))}
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
        />
        <FormField
          name="reason"
          label={text.reason}
          hint={text.reasonHint}
          maxLength={requestFields.reason.maxLength ?? undefined}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormikProvider>
      {isAmountValid && <CreditEffect bill={bill} amountCents={amountCents} />}
    </FormDialog>
  );
}
