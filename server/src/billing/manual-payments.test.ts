import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { getDisplayedPaymentStatus } from '@resort-taxi/domain/receipt-wording.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  cancelWithFee,
  issueCreditNote,
  payBalance,
  recordManualPayment,
  saveCard,
} from '@resort-taxi/test/support/billing.ts';
import { about, cards, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('a fee paid outside the app leaves the board', async ({ world }) => {
  const { trip } = await cancelWithFee(world);
  await recordManualPayment(await world.agent(), trip, 525);
  expect(await world.listAttentionKinds()).toEqual([]);
});

test('a failed capture paid outside the app reads as paid', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
  await recordManualPayment(await world.agent(), trip, trip.totalCents);
  const paidTrip = await rider.call(tripRoutes.get, about(trip));
  expect(getDisplayedPaymentStatus(paidTrip)).toBe('paid_to_company');
});

test('a repeated manual payment is recorded once', async ({ world }) => {
  const { trip } = await cancelWithFee(world);
  const manager = await world.agent();
  await recordManualPayment(manager, trip, 525);
  expect(await recordManualPayment(manager, trip, 525)).toMatchObject({
    manualPaymentCents: 525,
    owingCents: 0,
  });
});

test('a manual payment is refused if the balance has changed', async ({ world }) => {
  const { trip } = await cancelWithFee(world);
  const manager = await world.agent();
  await issueCreditNote(manager, trip, 200);
  await expect(recordManualPayment(manager, trip, 525)).rejects.toMatchObject({
    code: 'balance_changed',
  });
});

test('a manual payment is refused while the rider is paying by card', async ({ world }) => {
  const { rider, trip } = await cancelWithFee(world);
  await saveCard(rider, cards.challenged);
  await expect(payBalance(rider, trip)).rejects.toMatchObject({ code: 'authentication_required' });
  await expect(recordManualPayment(await world.agent(), trip, 525)).rejects.toMatchObject({
    code: 'payment_in_progress',
  });
});

test('a refund of a manual payment is due as a manual refund', async ({ world }) => {
  const { trip } = await cancelWithFee(world);
  const manager = await world.agent();
  await recordManualPayment(manager, trip, 525);
  expect(await issueCreditNote(manager, trip, 525)).toMatchObject({ refundDueCents: 525 });
});
