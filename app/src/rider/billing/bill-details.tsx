import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { ReactNode } from 'react';
import { AmountRow } from '../../billing/amount-row.tsx';
import { BillAdjustments } from '../../billing/bill-adjustments.tsx';
import { billingText } from '../../billing/text.ts';
import { useBill } from '../../billing/use-bill.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Card } from '../../ui/card.tsx';
import { FailedState } from '../../ui/states.tsx';
import { riderBillingText } from './text.ts';
import { TipAction } from './tip-action.tsx';

/** What followed the receipt: later payments, the tip, credit notes and refunds. */
export function BillDetails({ trip }: { trip: Trip }): ReactNode {
  const text = { ...useText(billingText), ...useText(riderBillingText) };
  const { cardEnding } = useText(tripText);
  const { data: bill, error, refetch } = useBill(trip);
  if (!bill)
    return (
      error && trip.creditedCents > 0 && <FailedState message={error.message} onRetry={refetch} />
    );

  const laterPayments = bill.cardPayments.filter(({ purpose }) => purpose !== 'fare');
  const hasDetails =
    laterPayments.length > 0 || bill.creditNotes.length > 0 || bill.manualPaymentCents > 0;
  return (
    <>
      {hasDetails && (
        <Card>
          {laterPayments.map(({ id, purpose, amountCents, last4 }) => (
            <AmountRow
              key={id}
              label={purpose === 'tip' ? text.tip : text.paidWith}
              detail={last4 ? cardEnding(last4) : undefined}
              cents={amountCents}
            />
          ))}
          <BillAdjustments bill={bill} />
          {bill.refundDueCents > 0 && (
            <AmountRow
              isTotal
              label={text.refundDue}
              detail={text.refundDueHint}
              cents={bill.refundDueCents}
            />
          )}
        </Card>
      )}
      {bill.canTip && <TipAction tripId={trip.id} bill={bill} />}
    </>
  );
}
