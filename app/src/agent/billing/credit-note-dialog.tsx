import {
  billingRoutes,
  creditNoteRequestSchema,
  type Bill,
} from '@resort-taxi/domain/contract/billing.ts';
import { parseDollars } from '@resort-taxi/domain/money.ts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { formatAmountInput } from '../parts/format-amount-input.ts';
import { partsText } from '../parts/text.ts';
import { useDialogForm } from '../parts/use-dialog-form.ts';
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
  const language = useLanguage();
  const showToast = useToast();
  const issueCreditNote = useWrite(billingRoutes.issueCreditNote);
  // The id is part of the draft, so a retry after a lost response cannot refund twice.
  const [initialId] = useState(randomUUID);
  const dialogForm = useDialogForm(`credit-note-${tripId}`, {
    initialValues: {
      id: initialId,
      amount: formatAmountInput(bill.owingCents || bill.creditableCents, language),
      reason: '',
    },
    validate: validateWith(createFormSchema(bill.creditableCents), {
      amount: text.amountRange(money(1), money(bill.creditableCents)),
      reason: text.reasonMissing,
    }),
    async onSubmit({ id, amount, reason }) {
      const body = { id, reason, amountCents: parseDollars(amount) ?? 0 };
      await issueCreditNote.mutateAsync({ params: { id: tripId }, body });
      showToast(text.creditNoteIssued);
    },
    onClose,
  });
  const { form, submitForm } = dialogForm;
  const amountCents = parseDollars(form.values.amount) ?? 0;
  const isAmountValid = amountCents > 0 && amountCents <= bill.creditableCents;

  return (
    <FormDialog
      dialogForm={dialogForm}
      title={actionLabel}
      message={text.creditNoteMessage}
      submitLabel={isAmountValid ? `${actionLabel} ${money(amountCents)}` : actionLabel}
    >
      <FormField
        name="amount"
        label={text.amount}
        hint={text.amountHint(money(bill.creditableCents))}
        size="desktop"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      <FormField
        name="reason"
        label={text.reason}
        hint={text.reasonHint}
        size="desktop"
        maxLength={requestFields.reason.maxLength ?? undefined}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {isAmountValid && <CreditEffect bill={bill} amountCents={amountCents} />}
    </FormDialog>
  );
}
