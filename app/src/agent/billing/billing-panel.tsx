import type { Bill } from '@resort-taxi/domain/contract/billing.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { ReactNode } from 'react';
import { AmountRow } from '../../billing/amount-row.tsx';
import { BillAdjustments } from '../../billing/bill-adjustments.tsx';
import { billingText } from '../../billing/text.ts';
import { useBill } from '../../billing/use-bill.ts';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useMe } from '../../sync/use-session.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Text } from '../../ui/text.tsx';
import { Panel } from '../parts/panel.tsx';
import { ManagerActions } from './manager-actions.tsx';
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
      <BillAdjustments bill={bill} />
      {bill.owingCents > 0 && <AmountRow isTotal label={text.owing} cents={bill.owingCents} />}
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

/** Renders nothing for a trip without a receipt. */
export function BillingPanel({ trip }: { trip: Trip }): ReactNode {
  const text = useText(agentBillingText);
  const { isManager } = useMe();
  const query = useBill(trip);
  const bill = query.data;
  if (trip.totalCents === null) return null;
  if (!bill) {
    return (
      <Panel title={text.title}>
        <QueryFallback query={query} />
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
