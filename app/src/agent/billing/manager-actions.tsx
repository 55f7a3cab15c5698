import type { Bill } from '@resort-taxi/domain/contract/billing.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { CreditNoteDialog } from './credit-note-dialog.tsx';
import { ManualPaymentDialog } from './manual-payment-dialog.tsx';
import { ManualRefundDialog } from './manual-refund-dialog.tsx';
import { agentBillingText } from './text.ts';
import { TipRefundDialog } from './tip-refund-dialog.tsx';

type DialogName = 'creditNote' | 'manualPayment' | 'manualRefund' | 'tipRefund';

export function ManagerActions({ tripId, bill }: { tripId: string; bill: Bill }): ReactNode {
  const text = useText(agentBillingText);
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const dialogProps = { tripId, onClose: () => setDialog(null) };
  const creditLabel = bill.owingCents > 0 ? text.waive : text.refund;
  return (
    <Row wrap>
      {bill.refundDueCents > 0 && (
        <ActionButton
          variant="primary"
          label={text.markPaidBack}
          onPress={() => setDialog('manualRefund')}
        />
      )}
      {bill.owingCents > 0 && (
        <ActionButton label={text.markPaid} onPress={() => setDialog('manualPayment')} />
      )}
      {bill.creditableCents > 0 && (
        <ActionButton icon={Undo2} label={creditLabel} onPress={() => setDialog('creditNote')} />
      )}
      {bill.tipCents > 0 && (
        <ActionButton label={text.refundTip} onPress={() => setDialog('tipRefund')} />
      )}

      {dialog === 'manualRefund' && (
        <ManualRefundDialog {...dialogProps} amountCents={bill.refundDueCents} />
      )}
      {dialog === 'manualPayment' && (
        <ManualPaymentDialog {...dialogProps} owingCents={bill.owingCents} />
      )}
      {dialog === 'creditNote' && (
        <CreditNoteDialog {...dialogProps} bill={bill} actionLabel={creditLabel} />
      )}
      {dialog === 'tipRefund' && <TipRefundDialog {...dialogProps} tipCents={bill.tipCents} />}
    </Row>
  );
}
