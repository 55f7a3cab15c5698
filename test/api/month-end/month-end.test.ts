import { csvRoutes, reportRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { downloadCsv } from '../../support/billing.ts';
import { seedMonth } from './seed-month.ts';

const query = { from: '2027-01-01', to: '2027-01-31' };

const sumField = (rows, field) => rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
const sumDollarColumn = (rows, header) =>
  rows.reduce((sum, row) => sum + Math.round(Number(row[header]) * 100), 0);

/** Converts ledger totals to the amounts that scenarios return. */
const toOutcome = (totals) => ({
  billed: totals.fareCents + totals.cancelFeeCents + totals.taxChargedCents,
  credited: 0 - totals.creditCents - totals.taxCreditedCents,
  tip: totals.tipCents,
  cardPayment: totals.cardPaymentCents,
  cardRefund: 0 - totals.cardRefundCents,
  manualPayment: totals.manualPaymentCents,
  manualRefund: 0 - totals.manualRefundCents,
  cashKept: totals.cashKeptCents,
  owing: totals.owingCents,
});

function expectTotalsToMatch(totals, outcomes) {
  const actual = toOutcome(totals);
  const expected = Object.keys(actual).map((field) => [field, sumField(outcomes, field)]);
  expect(actual).toEqual(Object.fromEntries(expected));
}

const SEED_TIMEOUT_MS = 180_000;

let month;
let totals;
beforeAll(async () => {
  month = await seedMonth();
  ({ totals } = await month.manager.call(reportRoutes.revenue, { query }));
}, SEED_TIMEOUT_MS);
afterAll(() => month.world.stop());

test('the ledger equals what happened in the month', () => {
  expect(Object.values(toOutcome(totals))).not.toContain(0);
  expectTotalsToMatch(totals, month.outcomes);
});

test('receipts plus credit notes equal the ledger’s revenue and GST', async () => {
  const documents = [
    ...(await downloadCsv(month.manager, csvRoutes.receipts, { query })),
    ...(await downloadCsv(month.manager, csvRoutes.creditNotes, { query })),
  ];
  expect(sumDollarColumn(documents, 'total')).toBe(totals.revenueCents + totals.taxCents);
  expect(sumDollarColumn(documents, 'gst')).toBe(totals.taxCents);
});

test('the payment provider captured and refunded what the ledger says', () => {
  const holds = month.world.providers.payments.holds();
  expect(sumField(holds, 'capturedCents')).toBe(totals.cardPaymentCents);
  expect(sumField(holds, 'refundedCents')).toBe(-totals.cardRefundCents);
});

test('every hold is captured or released', () => {
  const states = month.world.providers.payments.holds().map(({ state }) => state);
  expect(new Set(states)).toEqual(new Set(['captured', 'released']));
});

test('each driver’s own statement equals their trips', async () => {
  for (const driver of month.drivers) {
    const statement = await driver.call(reportRoutes.statement, {
      params: { id: driver.id },
      query,
    });
    expectTotalsToMatch(
      statement.totals,
      month.outcomes.filter(({ driverId }) => driverId === driver.id),
    );
  }
});

test('the driver statements add up to the ledger', async () => {
  const { items } = await month.manager.call(reportRoutes.drivers, { query });
  for (const field of Object.keys(totals))
    expect(sumField(items, field), field).toBe(totals[field]);
});

test('the daily rows of the revenue export add up to the month', async () => {
  const days = await downloadCsv(month.manager, csvRoutes.revenue, { query });
  expect(sumDollarColumn(days, 'revenue')).toBe(totals.revenueCents);
  expect(sumDollarColumn(days, 'gst')).toBe(totals.taxCents);
});

test('a ride at 23:30 town time on 31 January is the last receipt of January', async () => {
  const receipts = await downloadCsv(month.manager, csvRoutes.receipts, { query });
  expect(receipts.at(0).issued_at).toMatch(/^2027-01-01 00:/);
  expect(receipts.at(-1).issued_at).toMatch(/^2027-01-31 23:[34]/);
});

test('receipts and credit notes are numbered without gaps', async () => {
  for (const route of [reportRoutes.receipts, reportRoutes.creditNotes]) {
    const { items } = await month.manager.call(route, { query: { ...query, limit: 200 } });
    const numbers = items.map(({ number }) => number);
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
  }
});
