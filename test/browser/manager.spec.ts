import { findPlace } from '../support/places.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

async function dragBy(page, locator, { x, y }) {
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 4 });
  await page.mouse.up();
}

test('a manager runs the company from the console', async ({ world, openApp }) => {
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
});
