import { randomUUID } from 'node:crypto';
import { HOUR } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  addTip,
  dropNextResponse,
  endRide,
  issueCreditNote,
  readBill,
  recordManualRefund,
} from '@resort-taxi/test/support/billing.ts';
import { cards, completeCardRide, rideUntil, routerOf } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';
import { recheckPayment } from './advance-payment.ts';

const listRefundedCents = (world) =>
  world.providers.payments.holds().map(({ refundedCents }) => refundedCents);

test('a refund whose response was lost is paid once after a restart', async ({ world }) => {
  const { rider, trip } = await completeCardRide(world);
  dropNextResponse(world, 'refund');
  await issueCreditNote(await world.agent(), trip, 500);
  await world.advance();
  expect(await readBill(rider, trip)).toMatchObject({ refundPendingCents: 500 });

  await world.restart({ downSeconds: 60 });
  await world.advance();
  expect(await readBill(rider, trip)).toMatchObject({ refundPendingCents: 0, refundDueCents: 0 });
  expect(listRefundedCents(world)).toEqual([500]);
});

test('a pending refund is polled until it completes', async ({ world }) => {
  const { rider, trip } = await completeCardRide(world);
  world.providers.payments.refund = async () => ({ state: 'pending', reference: 'refund_1' });
  await issueCreditNote(await world.agent(), trip, 500);
  await world.advance();
  expect(await readBill(rider, trip)).toMatchObject({ refundPendingCents: 500 });

  await world.advance(HOUR);
  expect(await readBill(rider, trip)).toMatchObject({ refundPendingCents: 0, refundDueCents: 0 });
});

test('a refund that the provider rejects becomes due as a manual refund', async ({ world }) => {
  const { rider, trip } = await completeCardRide(world);
  world.providers.payments.refund = async () => ({ state: 'failed', reference: null });
  await issueCreditNote(await world.agent(), trip, 500);
  await world.advance();

  expect(await readBill(rider, trip)).toMatchObject({ refundPendingCents: 0, refundDueCents: 500 });
  expect(await world.listAttentionKinds()).toContain('refund_due');
});

test('a refund that fails after succeeding is reversed once, however often the webhook repeats', async ({
  world,
}) => {
  const { rider, trip } = await completeCardRide(world);
  await issueCreditNote(await world.agent(), trip, 500);
  await world.advance();

  world.providers.payments.checkRefund = async ({ reference }) => ({ state: 'failed', reference });
  const [{ reference }] = world.providers.payments.holds();
  await Promise.all([1, 2, 3].map(() => recheckPayment(world.context, reference)));
  expect(await readBill(rider, trip)).toMatchObject({ refundDueCents: 500 });
});

test('a full refund spans every fare payment and leaves the tip', async ({ world }) => {
  world.providers.routing = routerOf(0.8, 3);
  const ride = await rideUntil(world, 'in_progress', { card: cards.good });
  // Without a cap the 20.48 fare exceeds the 10.50 hold, so the remainder is a second charge.
  await world.db.updateTable('bookings').set({ capCents: null }).execute();
  const trip = await endRide(world, ride, 120);
  await addTip(ride.rider, trip, 300);

  await issueCreditNote(await world.agent(), trip, 2048);
  await world.advance();
  expect(listRefundedCents(world)).toEqual([1050, 998, 0]);
});

test('a cash fare’s refund stays on the board until it is recorded as paid back', async ({
  world,
}) => {
  const { trip } = await rideUntil(world, 'completed');
  const manager = await world.agent();
  expect(await issueCreditNote(manager, trip, 500)).toMatchObject({ refundDueCents: 500 });
  expect(await world.listAttentionKinds()).toContain('refund_due');

  expect(await recordManualRefund(manager, trip, 500)).toMatchObject({ refundDueCents: 0 });
  expect(await world.listAttentionKinds()).not.toContain('refund_due');
});

test('a repeated manual refund is recorded once', async ({ world }) => {
  const { trip } = await rideUntil(world, 'completed');
  const manager = await world.agent();
  await issueCreditNote(manager, trip, 1000);
  const id = randomUUID();
  await Promise.all([1, 2].map(() => recordManualRefund(manager, trip, 400, id)));
  expect(await readBill(manager, trip)).toMatchObject({ refundDueCents: 600 });
});

test('a card refund in progress cannot also be paid back manually', async ({ world }) => {
  const { trip } = await completeCardRide(world);
  const manager = await world.agent();
  dropNextResponse(world, 'refund');
  await issueCreditNote(manager, trip, 500);
  await expect(recordManualRefund(manager, trip, 500)).rejects.toMatchObject({
    code: 'refund_too_large',
    maxCents: 0,
  });
});
