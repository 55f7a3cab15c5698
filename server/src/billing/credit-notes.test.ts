import { randomUUID } from 'node:crypto';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { getDisplayedPaymentStatus } from '@resort-taxi/domain/receipt-wording.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  cancelWithFee,
  dropNextResponse,
  issueCreditNote,
  readBill,
} from '@resort-taxi/test/support/billing.ts';
import { about, completeCardRide } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('a partial refund returns the amount to the card under a numbered credit note', async ({
  world,
}) => {
  const { rider, trip } = await completeCardRide(world);
  await issueCreditNote(await world.agent(), trip, 500);
  await world.advance();

  expect(await readBill(rider, trip)).toMatchObject({
    creditableCents: 1548,
    refundPendingCents: 0,
    refundDueCents: 0,
    creditNotes: [{ number: 1, totalCents: 500, taxCents: 24, refundCents: 500 }],
  });
  expect(world.providers.payments.holds()).toMatchObject([{ refundedCents: 500 }]);
});

test('the rider is alerted to a credit note', async ({ world }) => {
  const { rider, trip } = await completeCardRide(world);
  const live = await rider.connect();
  await issueCreditNote(await world.agent(), trip, 500);

  expect((await live.next({ about: 'credit_note' })).alert).toMatchObject({
    title: 'You’re getting a $5.00 refund',
    href: `/trips/${trip.id}?from=history`,
  });
});

test('only agents see who issued a credit note and why', async ({ world }) => {
  const { rider, trip } = await completeCardRide(world);
  const managerBill = await issueCreditNote(await world.agent(), trip, 500);

  expect(managerBill.creditNotes[0].audit).toEqual({
    agentName: 'Noor Bakshi',
    reason: 'Long detour',
  });
  expect((await readBill(rider, trip)).creditNotes[0].audit).toBeNull();
});

test('a bill is hidden from other riders and from the driver', async ({ world }) => {
  const { driver, trip } = await completeCardRide(world);
  for (const client of [await world.rider(), driver])
    await expect(readBill(client, trip)).rejects.toMatchObject({ status: 404 });
});

test('only a manager issues a credit note', async ({ world }) => {
  const { rider, driver, trip } = await completeCardRide(world);
  for (const client of [rider, driver, await world.agent({ isManager: false })])
    await expect(issueCreditNote(client, trip, 500)).rejects.toMatchObject({ status: 404 });
});

test('a credit note needs a reason and a positive whole amount', async ({ world }) => {
  const { trip } = await completeCardRide(world);
  const manager = await world.agent();
  for (const overrides of [{ reason: ' ' }, { amountCents: 0 }, { amountCents: 1.5 }])
    await expect(issueCreditNote(manager, trip, 500, overrides)).rejects.toMatchObject({
      status: 400,
    });
});

test('repeated requests with one id refund once', async ({ world }) => {
  const { rider, trip } = await completeCardRide(world);
  const manager = await world.agent();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => issueCreditNote(manager, trip, 500, { id })));
  await world.advance();

  expect((await readBill(rider, trip)).creditNotes).toHaveLength(1);
  expect(world.providers.payments.holds()).toMatchObject([{ refundedCents: 500 }]);
});

test('a repeated id with another amount is refused', async ({ world }) => {
  const { trip } = await completeCardRide(world);
  const manager = await world.agent();
  const id = randomUUID();
  await issueCreditNote(manager, trip, 500, { id });

  await expect(issueCreditNote(manager, trip, 800, { id })).rejects.toMatchObject({
    code: 'credit_already_issued',
  });
});

test('concurrent refunds never exceed the receipt', async ({ world }) => {
  const { trip } = await completeCardRide(world);
  const manager = await world.agent();
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => issueCreditNote(manager, trip, 1000)),
  );
  await world.advance();

  const refusals = results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason);
  expect(refusals).toMatchObject(Array(6).fill({ code: 'refund_too_large', maxCents: 48 }));
  expect(world.providers.payments.holds()).toMatchObject([{ refundedCents: 2000 }]);
});

test('a refund is refused while the outcome of the capture is unknown', async ({ world }) => {
  dropNextResponse(world, 'capture');
  const { trip } = await completeCardRide(world);
  await expect(issueCreditNote(await world.agent(), trip, 500)).rejects.toMatchObject({
    code: 'payment_in_progress',
  });
});

test('waiving an unpaid fee clears the balance and the board', async ({ world }) => {
  const { rider, trip } = await cancelWithFee(world);
  expect(await world.listAttentionKinds()).toContain('fee_owing');
  const bill = await issueCreditNote(await world.agent(), trip, 525);

  expect(bill).toMatchObject({
    owingCents: 0,
    refundDueCents: 0,
    creditNotes: [{ taxCents: 25, refundCents: 0 }],
  });
  expect(await world.listAttentionKinds()).not.toContain('fee_owing');
  expect(getDisplayedPaymentStatus(await rider.call(tripRoutes.get, about(trip)))).toBe('waived');
});

test('a balance below the minimum charge is written off and cannot be refunded', async ({
  world,
}) => {
  const { trip } = await cancelWithFee(world);
  expect(await issueCreditNote(await world.agent(), trip, 500)).toMatchObject({
    owingCents: 0,
    creditableCents: 0,
  });
});

test('ledger entries and credit notes cannot be updated or deleted', async ({ world }) => {
  for (const table of ['ledger', 'creditNotes']) {
    const update = world.db.updateTable(table).set({ tripId: randomUUID() });
    await expect(update.execute()).rejects.toThrow('append-only');
    await expect(world.db.deleteFrom(table).execute()).rejects.toThrow('append-only');
  }
});
