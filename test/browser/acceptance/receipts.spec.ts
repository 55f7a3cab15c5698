import { cards, dropoff, north, pickup, rideUntil } from '../../support/rides.ts';
import { expect, saveScreenshot, test } from '../harness/test.ts';

test.use({ hasMapLibre: true });

function getReceiptLine(page, name) {
  return page.getByRole('listitem').filter({ has: page.getByText(name, { exact: true }) });
}

test('Check 1: Empty history', async ({ world, openApp }) => {
  const page = await openApp(await world.rider());

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByText('No rides yet')).toBeVisible();
  await saveScreenshot(page, 'empty-history');
});

test('Check 9: Late cancel fee', async ({ world, openApp }) => {
  const { rider } = await rideUntil(world, 'accepted', { card: cards.good });
  await world.advance(4 * 60);
  const page = await openApp(rider);

  await page.getByRole('button', { name: /^Cancel/ }).click();
  await saveScreenshot(page, 'cancel-dialog');
  await page.getByRole('dialog').getByRole('button', { name: '$5.25' }).click();

  await expect(getReceiptLine(page, 'Cancel fee')).toContainText('$5.00');
  await expect(getReceiptLine(page, 'Total')).toContainText('$5.25');
  await saveScreenshot(page, 'cancel-receipt');
});

test('Check 10: Receipt in history', async ({ world, openApp }) => {
  const earlierDropoff = { label: 'Earlier destination', ...north(dropoff, 50) };
  const { rider } = await rideUntil(world, 'completed', { dropoff: earlierDropoff });
  await rideUntil(world, 'completed', { rider });
  const page = await openApp(rider);

  await page.getByRole('tab', { name: 'History' }).click();
  const rows = page.getByRole('button', { name: 'Completed' }).filter({ hasText: pickup.label });
  await expect(rows).toContainText([dropoff.label, earlierDropoff.label]);
  await expect(rows.first()).toContainText('$20.48');
  await rows.first().click();

  await expect(getReceiptLine(page, 'Base fare')).toContainText('$4.00');
  await expect(getReceiptLine(page, 'Distance')).toContainText('$11.00');
  await expect(getReceiptLine(page, 'Time')).toContainText('$4.50');
  await expect(getReceiptLine(page, 'GST')).toContainText('$0.98');
  await expect(getReceiptLine(page, 'Total')).toContainText('$20.48');
});
