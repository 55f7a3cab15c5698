import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { completionQueries, invariantQueries } from './invariants.ts';

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
const toViolations = (rule, details) => details.map((detail) => ({ rule, detail }));

async function auditQueries({ db }, queries) {
  const violations = [];
  for (const [rule, query] of Object.entries(queries))
    violations.push(...toViolations(rule, (await sql.raw(query).execute(db)).rows));
  return violations;
}

/** The first of an expected row's columns is its key. Exactly one row must have that key. */
async function auditAcknowledgedWrites({ db, journal }) {
  const rowsByTable = {};
  const mismatches = [];
  for (const { table, columns } of journal.expectedRows) {
    rowsByTable[table] ??= await db.selectFrom(table).selectAll().execute();
    const names = Object.keys(columns);
    const actual = rowsByTable[table]
      .filter((row) => row[names[0]] === columns[names[0]])
      .map((row) => Object.fromEntries(names.map((name) => [name, row[name]])));
    if (!isDeepStrictEqual(actual, [columns]))
      mismatches.push({ table, expected: columns, actual });
  }
  return toViolations('no acknowledged write lost', mismatches);
}

async function auditMessages({ db, users }) {
  const inboxes = await db.selectFrom('inboxes').select(['userId', 'lastSeq']).execute();
  const mismatches = inboxes.flatMap(({ userId, lastSeq }) => {
    const { receivedSeqs } = users.find(({ id }) => id === userId).live;
    const firstWrongIndex = receivedSeqs.findIndex((seq, index) => seq !== index + 1);
    if (firstWrongIndex === -1 && receivedSeqs.length === lastSeq) return [];
    return [{ userId, lastSeq, receivedCount: receivedSeqs.length, firstWrongIndex }];
  });
  return toViolations('each message once and in order', mismatches);
}

async function auditHolds({ db, payments }) {
  const rows = await db.selectFrom('payments').selectAll().execute();
  const paymentsByReference = new Map(rows.map((row) => [row.reference, row]));
  const mismatches = payments.standIn.holds().filter(({ reference, state, capturedCents }) => {
    const payment = paymentsByReference.get(reference);
    if (state === 'captured')
      return payment?.state !== 'captured' || payment.captureCents !== capturedCents;
    return state !== 'released' || !['released', 'failed'].includes(payment?.state);
  });
  return toViolations('every hold captured or released once', mismatches);
}

/** Card payments less refunds, as the provider and as the ledger have them. */
export async function sumCardTotals({ db, payments }) {
  const entries = await db
    .selectFrom('ledger')
    .select('amountCents')
    .where('kind', 'in', ['card_payment', 'card_refund'])
    .execute();
  const holds = payments.standIn.holds();
  return {
    providerCents: sumBy(holds, (hold) => hold.capturedCents - hold.refundedCents),
    ledgerCents: sumBy(entries, (entry) => -entry.amountCents),
  };
}

async function auditCardTotals(soak) {
  const totals = await sumCardTotals(soak);
  const mismatches = totals.providerCents === totals.ledgerCents ? [] : [totals];
  return toViolations('provider sum equal to ledger sum', mismatches);
}

export async function hasPendingWork(soak) {
  const pending = [
    ...(await auditQueries(soak, completionQueries)),
    ...(await auditMessages(soak)),
  ];
  return pending.length > 0;
}

/** Returns every violation as `{rule, detail}`. */
export async function auditSoak(soak) {
  return [
    ...soak.journal.violations,
    ...(await auditAcknowledgedWrites(soak)),
    ...(await auditQueries(soak, invariantQueries)),
    ...(await auditHolds(soak)),
    ...(await auditCardTotals(soak)),
    ...(await auditMessages(soak)),
  ];
}
