import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { findPlace } from '../support/places.ts';
import { cards, rideUntil } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test.use({ hasMapLibre: true });

async function dragBy(page, locator, { x, y }) {
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 4 });
  await page.mouse.up();
}

test('a manager runs the company from the console', async ({ world, openApp }) => {
  const { trip } = await rideUntil(world, 'completed', { card: cards.good });
  const manager = await world.agent();
  const page = await openApp(manager, { path: '/agent/settings' });

  await test.step('change the tariff', async () => {
    await page.getByLabel('Per kilometre').fill('$2,50');
    await expect(page.getByRole('row', { name: 'Village to Creekside' })).toContainText('$18.01');
    await saveScreenshot(page, 'settings');
    await page.getByRole('button', { name: 'Change tariff' }).click();
    await page.getByLabel('Reason').fill('Winter rates');
    await page.getByRole('button', { name: 'Confirm new tariff' }).click();
    await expect(page.getByRole('main')).toContainText('Per kilometre: $2.20 to $2.50');
    await expect(page.getByRole('main')).toContainText('Winter rates');
    await expect(page.getByLabel('Per kilometre')).toHaveValue('2.50');
  });

  await test.step('move a place', async () => {
    const before = await findPlace(manager, 'Nita Lake Lodge');
    await page.getByRole('link', { name: 'Places' }).click();
    await page.getByLabel('Search places').fill('nita lake lodge');
    await page.getByRole('row', { name: before.label }).click();
    const pin = page.locator('.maplibregl-marker').getByLabel('Pin of the place');
    await dragBy(page, pin, { x: 60, y: 0 });
    await expect(page.getByText(/^Moved \d+ m$/)).toBeVisible();
    await saveScreenshot(page, 'place');
    await page.getByRole('button', { name: 'Save place' }).click();
    await expect(page).toHaveURL('/agent/places');
    expect((await findPlace(manager, before.label)).lng).toBeGreaterThan(before.lng);
  });

  await test.step('refund part of a fare', async () => {
    await page.goto(`/agent/trips/${trip.id}`);
    await page.getByRole('button', { name: 'Refund' }).click();
    await page.getByLabel('Amount with GST').fill('5');
    await page.getByLabel('Reason').fill('Long detour');
    await saveScreenshot(page, 'refund');
    await page.getByRole('button', { name: 'Refund $5.00' }).click();
    await expect(page.getByText('Credit note 1', { exact: true })).toBeVisible();
    await expect.poll(() => world.providers.payments.holds()[0].refundedCents).toBe(500);
  });

  await test.step('download the revenue report', async () => {
    await page.getByRole('link', { name: 'Reports' }).click();
    await page.getByRole('radio', { name: 'This year' }).click();
    await expect(page).toHaveURL(/to=\d{4}-12-31/);
    await expect(page.getByRole('table', { name: 'Revenue and GST' })).toContainText('$14.74');
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download CSV' }).click();
    const download = await downloadEvent;
    const rows = parse(await readFile(await download.path()), { bom: true, columns: true });
    expect(rows).toMatchObject([
      { fares: '19.50', credits: '-4.76', revenue: '14.74', gst: '0.74', card_refunds: '-5.00' },
    ]);
  });
});
