import type { LedgerTotals } from '@resort-taxi/domain/contract/billing.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Column, Divider, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { AmountRow } from './amount-row.tsx';
import { billingText } from './text.ts';

export function getGrossCents(totals: LedgerTotals): number {
  return totals.revenueCents + totals.taxCents + totals.tipCents;
}

/** Shows what was charged beside how it was settled. Both sides add up to the same total. */
export function LedgerSummary({ totals }: { totals: LedgerTotals }): ReactNode {
  const text = useText(billingText);
  const { money } = useFormat();
  const taxDetail = text.taxSplit(money(totals.taxChargedCents), money(-totals.taxCreditedCents));
  const otherSettlements = [
    { label: text.cardRefunds, cents: totals.cardRefundCents },
    { label: text.manualPayments, cents: totals.manualPaymentCents },
    { label: text.manualRefunds, cents: totals.manualRefundCents },
    { label: text.writeOffs, cents: totals.writeOffCents },
    { label: text.owingChange, cents: totals.owingCents },
  ].filter(({ cents }) => cents !== 0);
  const totalRow = (
    <>
      <Divider />
      <AmountRow isTotal label={text.total} cents={getGrossCents(totals)} />
    </>
  );

  return (
    <Row wrap gap="xxl" align="flex-start">
      <Column gap="sm" style={styles.side}>
        <Text variant="row" weight={700} heading={2}>
          {text.charged}
        </Text>
        <AmountRow label={text.fares} cents={totals.fareCents} />
        <AmountRow label={text.cancelFees} cents={totals.cancelFeeCents} />
        <AmountRow label={text.credits} cents={totals.creditCents} />
        <AmountRow
          label={text.tax}
          detail={totals.taxCreditedCents === 0 ? undefined : taxDetail}
          cents={totals.taxCents}
        />
        <AmountRow label={text.tips} cents={totals.tipCents} />
        {totalRow}
      </Column>
      <Column gap="sm" style={styles.side}>
        <Text variant="row" weight={700} heading={2}>
          {text.settled}
        </Text>
        <AmountRow label={text.cardPayments} cents={totals.cardPaymentCents} />
        <AmountRow label={text.cashKept} cents={totals.cashKeptCents} />
        {otherSettlements.map((row) => (
          <AmountRow key={row.label} {...row} />
        ))}
        {totalRow}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, flexShrink: 1, flexBasis: 280 } });
