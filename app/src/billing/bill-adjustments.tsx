import type { Bill } from '@resort-taxi/domain/contract/billing.ts';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { AmountRow } from './amount-row.tsx';
import { CreditNoteRow } from './credit-note-row.tsx';
import { billingText } from './text.ts';

/** The rows for what managers recorded on a bill. */
export function BillAdjustments({ bill }: { bill: Bill }): ReactNode {
  const text = useText(billingText);
  return (
    <>
      {bill.manualPaymentCents > 0 && (
        <AmountRow label={text.manualPayments} cents={bill.manualPaymentCents} />
      )}
      {bill.refundedTipCents > 0 && (
        <AmountRow label={text.tipRefunded} cents={-bill.refundedTipCents} />
      )}
      {bill.creditNotes.map((creditNote) => (
        <CreditNoteRow key={creditNote.id} creditNote={creditNote} />
      ))}
      {bill.refundPendingCents > 0 && (
        <AmountRow label={text.refundPending} cents={bill.refundPendingCents} />
      )}
    </>
  );
}
