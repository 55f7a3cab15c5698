import { randomUUID } from 'node:crypto';
import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  addTip,
  cancelWithFee,
  dropNextResponse,
  issueCreditNote,
  payBalance,
  readBill,
  saveCard,
} from '@resort-taxi/test/support/billing.ts';
import { about, cards, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { describe, expect } from 'vitest';
import { inTransaction } from '../platform/transaction.ts';
import { readLedgerTotals } from './ledger.ts';
import { retryCharge } from './retry-charge.ts';

const listCapturedCents = (world) =>
  world.providers.payments
    .holds()
    .map(({ capturedCents }) => capturedCents)
    .filter(Boolean);
const listUnpaid = async (rider) => (await rider.call(billingRoutes.unpaid)).items;
const getRefusal = (request) =>
  request.then(
    () => null,
    (refusal) => refusal,
  );

/** A rider who owes a 5.25 fee on a pay-driver trip and has saved `card`. */
const createUnpaidFee = async (world, card) =>
  cancelWithFee(world, { rider: await world.rider({ card }) });

describe('paying a balance', () => {
  test('a failed capture is unpaid until the rider pays with another card', async ({ world }) => {
    const { rider, trip } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
    expect(await listUnpaid(rider)).toMatchObject([{ tripId: trip.id, owingCents: 2048 }]);

    await saveCard(rider, cards.good);
    await payBalance(rider, trip);
    expect(await listUnpaid(rider)).toEqual([]);
    expect(listCapturedCents(world)).toEqual([2048]);
    expect(await world.listAttentionKinds()).not.toContain('payment_failed');
  });

  test('the trip names the card that paid its balance', async ({ world }) => {
    const { rider, trip } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
    await saveCard(rider, cards.good);
    await payBalance(rider, trip);
    expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({
      paymentStatus: 'captured',
      card: { last4: '4242' },
    });
  });

  test('a fare that is still being captured is neither listed nor payable', async ({ world }) => {
    dropNextResponse(world, 'capture');
    const { rider, trip } = await rideUntil(world, 'completed', { card: cards.good });
    expect(await listUnpaid(rider)).toEqual([]);
    await expect(payBalance(rider, trip)).rejects.toMatchObject({ code: 'payment_in_progress' });
  });

  test('a declined card leaves the balance owing', async ({ world }) => {
    const { rider, trip } = await createUnpaidFee(world, cards.declined);
    await expect(payBalance(rider, trip)).rejects.toMatchObject({ code: 'card_declined' });
    expect(await readBill(rider, trip)).toMatchObject({ owingCents: 525 });
  });

  test('a repeat after 3-D Secure completes the payment', async ({ world }) => {
    const { rider, trip } = await createUnpaidFee(world, cards.challenged);
    const id = randomUUID();
    const { code, clientSecret } = await getRefusal(payBalance(rider, trip, id));
    expect(code).toBe('authentication_required');

    await world.advance(200);
    world.providers.payments.authenticate(clientSecret);
    expect(await payBalance(rider, trip, id)).toMatchObject({ owingCents: 0 });
  });

  test('a passed challenge is captured even if the app never repeats the request', async ({
    world,
  }) => {
    const { rider, trip } = await createUnpaidFee(world, cards.challenged);
    const { clientSecret } = await getRefusal(payBalance(rider, trip));
    world.providers.payments.authenticate(clientSecret);
    await world.restart({ downSeconds: 600 });
    await world.advance();
    expect(await readBill(rider, trip)).toMatchObject({ owingCents: 0 });
  });

  test('another card replaces an abandoned challenge at once', async ({ world }) => {
    const { rider, trip } = await createUnpaidFee(world, cards.challenged);
    await getRefusal(payBalance(rider, trip));
    await saveCard(rider, cards.good);
    await payBalance(rider, trip);
    expect(world.providers.payments.holds()).toMatchObject([
      { state: 'released' },
      { state: 'captured' },
    ]);
  });

  test.for(['authorize', 'capture'])(
    'a repeat after a lost %s response charges once',
    async (method, { world }) => {
      const { rider, trip } = await createUnpaidFee(world, cards.good);
      const id = randomUUID();
      dropNextResponse(world, method);
      await expect(payBalance(rider, trip, id)).rejects.toMatchObject({
        code: 'payment_unconfirmed',
      });

      expect(await payBalance(rider, trip, id)).toMatchObject({ owingCents: 0 });
      expect(listCapturedCents(world)).toEqual([525]);
    },
  );

  test('concurrent payments and an agent’s retry charge once', async ({ world }) => {
    const { rider, trip } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
    await saveCard(rider, cards.good);
    await Promise.allSettled([
      ...[1, 2, 3, 4].map(() => payBalance(rider, trip)),
      inTransaction(world.context, (tx) => retryCharge(tx, trip.id)),
    ]);
    await world.advance(600);
    expect(listCapturedCents(world)).toEqual([2048]);
  });

  test('a payment that races a waiver costs the rider nothing', async ({ world }) => {
    const { rider, trip } = await createUnpaidFee(world, cards.good);
    const manager = await world.agent();
    const id = randomUUID();
    await Promise.allSettled([
      payBalance(rider, trip),
      issueCreditNote(manager, trip, 525, { id }),
    ]);
    await issueCreditNote(manager, trip, 525, { id });
    await world.advance();

    const totals = await readLedgerTotals(world.context, trip.id);
    expect(totals.cardPaymentCents + totals.cardRefundCents).toBe(0);
    expect(totals.owingCents).toBe(0);
  });

  test('a rider cannot pay for another rider’s trip', async ({ world }) => {
    const { trip } = await cancelWithFee(world);
    const otherRider = await world.rider({ card: cards.good });
    await expect(payBalance(otherRider, trip)).rejects.toMatchObject({ status: 404 });
  });
});

describe('adding a tip', () => {
  const completeCardRide = (world) => rideUntil(world, 'completed', { card: cards.good });

  test('a tip is a separate charge that adds no revenue or tax', async ({ world }) => {
    const { rider, trip } = await completeCardRide(world);
    await addTip(rider, trip, 300);
    expect(await readLedgerTotals(world.context, trip.id)).toMatchObject({
      tipCents: 300,
      revenueCents: 1950,
      taxCents: 98,
      owingCents: 0,
    });
    expect(listCapturedCents(world)).toEqual([2048, 300]);
  });

  test('repeated requests with one id tip once', async ({ world }) => {
    const { rider, trip } = await completeCardRide(world);
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => addTip(rider, trip, 300, id)));
    expect(listCapturedCents(world)).toEqual([2048, 300]);
  });

  test('a new request after a lost response does not tip twice', async ({ world }) => {
    const { rider, trip } = await completeCardRide(world);
    dropNextResponse(world, 'authorize');
    await getRefusal(addTip(rider, trip, 300));
    await expect(addTip(rider, trip, 300)).rejects.toMatchObject({ code: 'already_tipped' });
    expect(listCapturedCents(world)).toEqual([2048, 300]);
  });

  test('a declined tip is not owed', async ({ world }) => {
    const { rider, trip } = await completeCardRide(world);
    await saveCard(rider, cards.declined);
    await expect(addTip(rider, trip, 300)).rejects.toMatchObject({ code: 'card_declined' });
    expect(await readBill(rider, trip)).toMatchObject({ owingCents: 0, tipCents: 0, canTip: true });
    expect(await world.listAttentionKinds()).not.toContain('payment_failed');
  });

  test('a tip above the fare is refused with the limit', async ({ world }) => {
    const { rider, trip } = await completeCardRide(world);
    await expect(addTip(rider, trip, 50_000)).rejects.toMatchObject({
      code: 'tip_too_large',
      maxCents: 2048,
    });
  });

  test('a cash ride and a cancel fee take no tip', async ({ world }) => {
    const cashRide = await rideUntil(world, 'completed');
    const cancelledRide = await cancelWithFee(world, { card: cards.good });
    for (const { rider, trip } of [cashRide, cancelledRide])
      await expect(addTip(rider, trip, 300)).rejects.toMatchObject({ code: 'tip_not_available' });
  });
});
