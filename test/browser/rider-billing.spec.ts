import { cards, rideUntil } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test('a rider pays a failed capture through 3-D Secure, then adds a tip', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  // The request for 3-D Secure is a 402 response, which Chromium logs.
  consoleMonitor.allowMessage(/402/);
  const { rider } = await rideUntil(world, 'completed', { card: cards.failsAtCapture });
  const page = await openApp(rider);

  await test.step('pay the balance with a new card', async () => {
    const homeBanner = page.getByRole('alert').filter({ hasText: '$20.48 is unpaid' });
    await homeBanner.getByRole('button', { name: 'View' }).click();
    await saveScreenshot(page, 'unpaid-receipt');
    await page.getByRole('button', { name: 'Pay by card' }).click();
    await page.getByRole('button', { name: 'Card ending 0119' }).click();
    await page.getByRole('button', { name: 'Add a card' }).click();
    await page.getByLabel('Card number').fill(cards.challenged);
    await page.getByRole('button', { name: 'Save card' }).click();
    await page.getByRole('button', { name: 'Pay $20.48' }).click();
    await page.getByRole('button', { name: 'Approve payment' }).click();
    await expect(page.getByText('Balance paid')).toBeVisible();
  });

  await test.step('add a tip, with no amount suggested', async () => {
    await page.getByRole('button', { name: 'Add a tip' }).click();
    await expect(page.getByLabel('Tip amount')).toBeEmpty();
    await page.getByLabel('Tip amount').fill('3,50');
    await saveScreenshot(page, 'tip');
    await page.getByRole('button', { name: 'Tip $3.50' }).click();
    await page.getByRole('button', { name: 'Approve payment' }).click();
    await expect(page.getByText('$3.50', { exact: true })).toBeVisible();
  });

  const capturedCents = world.providers.payments.holds().map((hold) => hold.capturedCents);
  expect(capturedCents).toEqual([0, 2048, 350]);
});
