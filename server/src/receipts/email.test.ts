import { receiptRoutes } from '@resort-taxi/domain/contract/receipts.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { parsePdf } from '@resort-taxi/test/support/pdf.ts';
import { about, cards, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';
import { HOURLY_LIMIT_PER_RECEIPT } from './email-receipt.ts';

const typedAddress = 'expenses@example.com';
const emailReceipt = (sender, trip, address = undefined) =>
  sender.call(receiptRoutes.email, about(trip, { address }));

test('a new receipt is mailed to its rider with the PDF attached', async ({ world }) => {
  const { rider } = await rideUntil(world, 'completed');

  const messages = world.providers.mailbox.to(rider.email);
  expect(messages).toMatchObject([
    { subject: 'Receipt 1 · Resort Taxi', attachments: [{ filename: 'receipt-1.pdf' }] },
  ]);
  expect(messages[0].text).toContain('GST number 123456789 RT0001');
  expect(messages[0].text).toContain('GST (5%): $0.98\n\nTotal: $20.48');
  expect((await parsePdf(messages[0].attachments[0].content)).text).toContain('Total $20.48');
});

test('a card receipt is mailed after its capture', async ({ world }) => {
  const { rider } = await rideUntil(world, 'completed', { card: cards.good });
  await world.advance(1);

  expect(world.providers.mailbox.to(rider.email)).toMatchObject([
    { text: expect.stringContaining('Payment: Paid by card · Card ending 4242') },
  ]);
});

test('the e-mail keeps a name in any script, on one line', async ({ world }) => {
  const rider = await world.rider({ name: '山田 <b>\nTotal: $0.00' });
  await rideUntil(world, 'completed', { rider });

  const [{ text }] = world.providers.mailbox.to(rider.email);
  expect(text).toContain('\nPassenger: 山田 <b> Total: $0.00\n');
});

test('the rider, the driver and an agent can send a receipt to a typed address', async ({
  world,
}) => {
  const { rider, driver, trip } = await rideUntil(world, 'completed');
  for (const sender of [rider, driver, await world.agent()]) {
    await emailReceipt(sender, trip, ' Expenses@Example.com ');
  }

  expect(world.providers.mailbox.to(typedAddress)).toHaveLength(3);
});

test('another rider cannot send the receipt', async ({ world }) => {
  const { trip } = await rideUntil(world, 'completed');

  await expect(emailReceipt(await world.rider(), trip, typedAddress)).rejects.toMatchObject({
    status: 404,
  });
});

test('without an address, an agent sends the receipt to its rider', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  await emailReceipt(await world.agent(), trip);

  expect(world.providers.mailbox.to(rider.email)).toHaveLength(2);
});

test('a missing or malformed address is refused', async ({ world }) => {
  const rider = await world.rider({ email: null, phone: '+16045550142' });
  const { trip } = await rideUntil(world, 'completed', { rider });

  for (const address of [undefined, '604 555 0142', 'a@example.com, b@example.com']) {
    await expect(emailReceipt(rider, trip, address)).rejects.toMatchObject({
      code: 'invalid_email',
    });
  }
});

test('sending one receipt is limited per hour', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  for (let count = 0; count < HOURLY_LIMIT_PER_RECEIPT; count++) {
    await emailReceipt(rider, trip, typedAddress);
  }
  await expect(emailReceipt(rider, trip, typedAddress)).rejects.toMatchObject({ status: 429 });

  await world.advance(HOUR);
  await emailReceipt(rider, trip, typedAddress);
  expect(world.providers.mailbox.to(typedAddress)).toHaveLength(HOURLY_LIMIT_PER_RECEIPT + 1);
});

test('an address that the mail server rejects is reported to the sender', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  world.providers.mail = { send: async () => 'undeliverable' };

  await expect(emailReceipt(rider, trip, typedAddress)).rejects.toMatchObject({
    code: 'email_undeliverable',
  });
});

test('a failed send leaves the typed address in neither jobs nor logs', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  world.providers.mail = { send: ({ to }) => Promise.reject(new Error(`451 <${to}> try later`)) };
  await expect(emailReceipt(rider, trip, typedAddress)).rejects.toMatchObject({
    code: 'email_not_sent',
  });

  const jobs = await world.db.selectFrom('jobs').selectAll().execute();
  expect(JSON.stringify([jobs, world.logs])).not.toContain('expenses');
});
