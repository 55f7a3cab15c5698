import type { LedgerTotals } from '@resort-taxi/domain/contract/billing.ts';
import {
  csvRoutes,
  getCsvFilename,
  type DateRange,
  type DriverStatement,
} from '@resort-taxi/domain/contract/reports.ts';
import { townInstant } from '@resort-taxi/domain/time.ts';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { AmountRow } from '../../billing/amount-row.tsx';
import { getGrossCents, LedgerSummary } from '../../billing/ledger-summary.tsx';
import { billingText } from '../../billing/text.ts';
import { useDownload } from '../../sync/use-file-transfer.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { statementText } from './text.ts';

interface StatementDetailsProps {
  statement: DriverStatement;
  range: DateRange;
}

export function StatementDetails({ statement, range }: StatementDetailsProps): ReactNode {
  const text = useText(statementText);
  const { downloadCsv } = useText(billingText);
  const { money, date } = useFormat();
  const download = useDownload(csvRoutes.statement);
  const { driverId, totals, periods } = statement;
  if (periods.length === 0)
    return <EmptyState icon={ReceiptText} title={text.empty} message={text.emptyHint} />;

  function describeDay(day: LedgerTotals): string {
    const creditedCents = -(day.creditCents + day.taxCreditedCents);
    const parts = [
      text.rideCount(day.rideCount),
      day.cashKeptCents > 0 && text.cash(money(day.cashKeptCents)),
      day.tipCents > 0 && text.tips(money(day.tipCents)),
      creditedCents > 0 && text.credited(money(creditedCents)),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  return (
    <>
      <Column accessible align="center">
        <Text variant="display">{money(getGrossCents(totals))}</Text>
        <Text
          color="muted"
          align="center"
        >{`${text.rideCount(totals.rideCount)} · ${text.grossHint}`}</Text>
      </Column>
      <Card>
        <LedgerSummary totals={totals} />
      </Card>
      <Text variant="heading" heading={2}>
        {text.byDay}
      </Text>
      {[...periods].reverse().map((day) => (
        <AmountRow
          key={day.date}
          label={date(townInstant(day.date))}
          detail={describeDay(day)}
          cents={getGrossCents(day)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Download}
        label={downloadCsv}
        busy={download.isPending}
        onPress={() =>
          download.mutate({
            input: { params: { id: driverId }, query: range },
            filename: getCsvFilename('statement', range),
          })
        }
      />
      <FieldError message={download.error?.message} />
    </>
  );
}
