import type { LedgerTotals } from '@resort-taxi/domain/contract/billing.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { takeTurn, type Tx } from '../platform/transaction.ts';
import type { LedgerKind } from './tables.ts';

export interface LedgerSum {
  kind: LedgerKind;
  sumCents: number;
  entryCount: number;
}

/** Serializes the transactions that read a trip's balance and then act on it. */
export function lockBalance(tx: Tx, tripId: string): Promise<void> {
  return takeTurn(tx, `balance of ${tripId}`);
}

export async function writeLedger(
  tx: Tx,
  tripId: string,
  amounts: Partial<Record<LedgerKind, number>>,
  at: Date = tx.clock.now(),
): Promise<void> {
  const driverId = tx.db.selectFrom('trips').select('driverId').where('id', '=', tripId);
  const entries = Object.entries(amounts)
    .filter(([, amountCents]) => amountCents !== 0)
    .map(([kind, amountCents]) => ({
      at,
      tripId,
      driverId,
      kind: kind as LedgerKind,
      amountCents,
    }));
  if (entries.length > 0) await tx.db.insertInto('ledger').values(entries).execute();
}

/** Sums the ledger by kind. Callers add filters and further grouping. */
export function selectLedgerSums({ db }: Scope): SelectQueryBuilder<Tables, 'ledger', LedgerSum> {
  return db
    .selectFrom('ledger')
    .select(({ fn }) => [
      'kind',
      fn.sum<number>('amountCents').as('sumCents'),
      fn.countAll<number>().as('entryCount'),
    ])
    .groupBy('kind');
}

/** Every total on a bill, statement or report is derived here. */
export function summarizeLedger(sums: LedgerSum[]): LedgerTotals {
  const sumKinds = (...kinds: LedgerKind[]): number =>
    sums.filter(({ kind }) => kinds.includes(kind)).reduce((sum, row) => sum + row.sumCents, 0);
  // Unary minus would turn 0 into -0, which formats as "-$0.00".
  const sumSettled = (kind: LedgerKind): number => 0 - sumKinds(kind);
  const fares = sums.filter(({ kind }) => kind === 'fare');
  return {
    rideCount: fares.reduce((count, row) => count + row.entryCount, 0),
    fareCents: sumKinds('fare'),
    cancelFeeCents: sumKinds('cancel_fee'),
    creditCents: sumKinds('credit'),
    revenueCents: sumKinds('fare', 'cancel_fee', 'credit'),
    taxChargedCents: sumKinds('tax'),
    taxCreditedCents: sumKinds('tax_credit'),
    taxCents: sumKinds('tax', 'tax_credit'),
    tipCents: sumKinds('tip', 'tip_credit'),
    cardPaymentCents: sumSettled('card_payment'),
    cardRefundCents: sumSettled('card_refund'),
    manualPaymentCents: sumSettled('manual_payment'),
    manualRefundCents: sumSettled('manual_refund'),
    cashKeptCents: sumSettled('cash_kept'),
    writeOffCents: sumSettled('write_off'),
    owingCents: sums.reduce((sum, row) => sum + row.sumCents, 0),
  };
}

export async function readLedgerTotals(scope: Scope, tripId: string): Promise<LedgerTotals> {
  return summarizeLedger(await selectLedgerSums(scope).where('tripId', '=', tripId).execute());
}
