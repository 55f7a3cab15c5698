import { randomUUID } from 'node:crypto';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { addTip, readBill, refundTip } from '@resort-taxi/test/support/billing.ts';
import { cards, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

async function completeTippedRide(world) {
  const { rider, trip } = await rideUntil(world, 'completed', { card: cards.good });
  await addTip(rider, trip, 2000);
  return { rider, trip, manager: await world.agent() };
}

test('a tip refund returns the tip’s charge and leaves the fare’s', async ({ world }) => {
  const { manager, trip } = await completeTippedRide(world);
  await refundTip(manager, trip);
  await world.advance();
  expect(world.providers.payments.holds()).toMatchObject([
    { refundedCents: 0 },
    { refundedCents: 2000 },
  ]);
});

test('a tip refund alerts the rider', async ({ world }) => {
  const { manager, rider, trip } = await completeTippedRide(world);
  const socket = await rider.connect();
  await refundTip(manager, trip);
  const { alert } = await socket.next({ about: 'tip_refund' });
  expect(alert.title).toBe('Your $20.00 tip is being refunded');
});

test('a repeated tip refund leaves the rider’s corrected tip', async ({ world }) => {
  const { manager, rider, trip } = await completeTippedRide(world);
  const refundId = randomUUID();
  await refundTip(manager, trip, refundId);
  await addTip(rider, trip, 200);
  expect(await refundTip(manager, trip, refundId)).toMatchObject({
    tipCents: 200,
    refundedTipCents: 2000,
  });
});

test('a tip cannot be refunded twice', async ({ world }) => {
  const { manager, trip } = await completeTippedRide(world);
  await refundTip(manager, trip);
  await expect(refundTip(manager, trip)).rejects.toMatchObject({ code: 'no_tip_to_refund' });
});

test('a tip refund that the provider rejects is due as a manual refund', async ({ world }) => {
  const { manager, rider, trip } = await completeTippedRide(world);
  world.providers.payments.refund = async () => ({ state: 'failed', reference: 'refund_1' });
  await refundTip(manager, trip);
  await world.advance();
  expect(await readBill(rider, trip)).toMatchObject({ tipCents: 0, refundDueCents: 2000 });
});
