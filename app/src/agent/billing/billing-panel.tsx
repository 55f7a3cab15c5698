import type { Bill } from '@resort-taxi/domain/contract/billing.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { AmountRow } from '../../billing/amount-row.tsx';
import { CreditNoteRow } from '../../billing/credit-note-row.tsx';
import { billingText } from '../../billing/text.ts';
import { useBill } from '../../billing/use-bill.ts';
import { useMe } from '../../sync/use-session.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Row } from '../../ui/layout.tsx';
import { FailedState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { Panel } from '../parts/panel.tsx';
import { CreditNoteDialog } from './credit-note-dialog.tsx';
import { ManualRefundDialog } from './manual-refund-dialog.tsx';
import { agentBillingText } from './text.ts';

function BillRows({ bill }: { bill: Bill }): ReactNode {
  const text = { ...useText(billingText), ...useText(agentBillingText) };
  const { cardEnding } = useText(tripText);
  return (
    <>
      <AmountRow label={text.receiptTotal} cents={bill.totalCents} />
      {bill.cardPayments.map(({ id, purpose, amountCents, last4 }) => (
        <AmountRow
          key={id}
          label={purpose === 'tip' ? text.tip : text.cardPayment}
          detail={last4 ? cardEnding(last4) : undefined}
          cents={amountCents}
        />
      ))}
      {bill.creditNotes.map((creditNote) => (
        <CreditNoteRow key={creditNote.id} creditNote={creditNote} />
      ))}
      {bill.owingCents > 0 && <AmountRow isTotal label={text.owing} cents={bill.owingCents} />}
      {bill.refundPendingCents > 0 && (
        <AmountRow label={text.refundPending} cents={bill.refundPendingCents} />
      )}
      {bill.refundDueCents > 0 && (
        <AmountRow
          isTotal
          label={text.refundDue}
          detail={text.refundDueHint}
          cents={bill.refundDueCents}
        />
      )}
    </>
  );
}

function ManagerActions({ tripId, bill }: { tripId: string; bill: Bill }): ReactNode {
  const text = useText(agentBillingText);
  const [openDialog, setOpenDialog] = useState<'creditNote' | 'manualRefund' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const creditLabel = bill.owingCents > 0 ? text.waive : text.refund;
  return (
    <Row wrap>
      {bill.refundDueCents > 0 && (
        <ActionButton
          variant="primary"
          label={text.markPaidBack}
          onPress={() => setOpenDialog('manualRefund')}
        />
      )}
      {bill.creditableCents > 0 && (
        <ActionButton
          icon={Undo2}
          label={creditLabel}
          onPress={() => setOpenDialog('creditNote')}
        />
      )}
      {openDialog === 'creditNote' && (
        <CreditNoteDialog
          tripId={tripId}
          bill={bill}
          actionLabel={creditLabel}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'manualRefund' && (
        <ManualRefundDialog
          tripId={tripId}
          amountCents={bill.refundDueCents}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}

/** Renders nothing for a trip without a receipt. */
export function BillingPanel({ trip }: { trip: Trip }): ReactNode {
  const text = useText(agentBillingText);
  const { isManager } = useMe();
  const { data: bill, error, refetch } = useBill(trip);
  if (trip.totalCents === null) return null;
  if (!bill) {
    return (
      <Panel title={text.title}>
        {error ? <FailedState message={error.message} onRetry={refetch} /> : <LoadingState />}
      </Panel>
    );
  }
  return (
    <Panel title={text.title}>
      <BillRows bill={bill} />
      {isManager && <ManagerActions tripId={trip.id} bill={bill} />}
      {!isManager && bill.creditableCents > 0 && (
        <Text variant="secondary" color="muted">
          {text.managersOnly}
        </Text>
      )}
    </Panel>
  );
}
