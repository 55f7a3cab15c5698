import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { issueCreditNote } from '@resort-taxi/test/support/billing.ts';
import { parsePdf } from '@resort-taxi/test/support/pdf.ts';
import { about, cards, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

async function refundCardRide(world) {
  const ride = await rideUntil(world, 'completed', { card: cards.good });
  const { creditNotes } = await issueCreditNote(await world.agent(), ride.trip, 500);
  await world.advance();
  return { ...ride, creditNote: creditNotes[0] };
}

test('a credit note’s PDF names its receipt and the GST that it reverses', async ({ world }) => {
  const { rider, creditNote } = await refundCardRide(world);
  const response = await rider.send(billingRoutes.creditNotePdf, about(creditNote));
  const { text } = await parsePdf(await response.arrayBuffer());

  expect(text).toContain('Credit note 1 GST number 123456789 RT0001');
  expect(text).toContain('Applies to Receipt 1');
  expect(text).toContain('Credit -$4.76 GST -$0.24 Total -$5.00');
});

test('the rider is mailed the credit note without the manager’s reason', async ({ world }) => {
  const { rider } = await refundCardRide(world);
  const mails = world.providers.mailbox
    .to(rider.email)
    .filter(({ text }) => text.includes('Credit note 1'));

  expect(mails).toHaveLength(1);
  expect(mails[0].text).not.toContain('Long detour');
});

test('another rider and the driver cannot download a credit note', async ({ world }) => {
  const { driver, creditNote } = await refundCardRide(world);
  for (const client of [await world.rider(), driver])
    expect((await client.send(billingRoutes.creditNotePdf, about(creditNote))).status).toBe(404);
});
