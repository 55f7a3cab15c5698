import { readFile } from 'node:fs/promises';
import { parsePdf } from '../support/pdf.ts';
import { rideUntil } from '../support/rides.ts';
import { expect, test } from './harness/test.ts';

test('a rider with no e-mail address downloads a receipt and mails it to a typed one', async ({
  world,
  openApp,
}) => {
  const rider = await world.rider({ email: null, phone: '+16045550142' });
  const { trip } = await rideUntil(world, 'completed', { rider });
  const page = await openApp(rider, { path: `/trips/${trip.id}?from=history` });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download PDF' }).click();
  const { text } = await parsePdf(await readFile(await (await download).path()));
  expect(text).toContain('Total $20.48');

  await page.getByRole('button', { name: 'E-mail receipt' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('expenses@example.com');
  await page.getByRole('button', { name: 'Send receipt' }).click();
  await expect(page.getByText('Receipt sent to expenses@example.com')).toBeVisible();
  expect(world.providers.mailbox.to('expenses@example.com')).toHaveLength(1);
});
