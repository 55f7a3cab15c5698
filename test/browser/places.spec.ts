import { addPlace } from '../support/places.ts';
import { pickup, rideUntil } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

async function chooseCsv(page, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'chalets.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a manager fixes and imports a spreadsheet, and an open phone finds the new place', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/422/);
  const riderPage = await openApp(await world.rider(), { path: '/book', position: pickup });
  await riderPage.getByRole('textbox', { name: 'Destination' }).fill('zephyr');
  await expect(riderPage.getByText('No place by that name')).toBeVisible();

  const page = await openApp(await world.agent(), { path: '/agent/places/import' });
  await chooseCsv(page, 'Chalets\nName;Latitude;Longitude\nZephyr Chalet;-122,99;50,09');
  await expect(
    page.getByRole('row', { name: /^3 Latitude and longitude look swapped/ }),
  ).toBeVisible();
  await saveScreenshot(page, 'import-errors');
  await chooseCsv(page, 'Chalets\nName;Latitude;Longitude\nZephyr Chalet;50,09;-122,99');
  await page.getByRole('button', { name: 'Import 1 place' }).click();

  await expect(riderPage.getByRole('button', { name: 'Zephyr Chalet' })).toBeVisible();
});

test('a rider saves their hotel, then requests a ride to it in two taps', async ({
  world,
  openApp,
}) => {
  await world.driver();
  const page = await openApp(await world.rider(), { position: pickup });
  await page.getByRole('button', { name: 'Save a place' }).click();
  await page.getByRole('textbox', { name: 'Place' }).fill('nita');
  await page.getByRole('button', { name: 'Nita Lake Lodge' }).click();
  await page.getByRole('button', { name: 'My hotel' }).click();
  await saveScreenshot(page, 'saved-place');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).toHaveURL('/ride');
  await saveScreenshot(page, 'home-with-saved-place');

  await page.getByRole('button', { name: 'My hotel' }).click();
  await page.getByRole('button', { name: 'Request ride' }).click();
  await expect(page).toHaveURL(/\/trips\//);
  await expect(page.getByRole('main')).toContainText('Nita Lake Lodge');
});

test('the rider and the driver both see the pick-up note', async ({ world, openApp }) => {
  const pickupNote = 'Lower lobby, by the ski racks';
  const place = { ...pickup, label: 'Zephyr Chalet' };
  await addPlace(await world.agent(), { ...place, pickupNote });
  const { rider, driver } = await rideUntil(world, 'accepted', { pickup: place });
  for (const user of [rider, driver]) {
    const page = await openApp(user, { position: pickup });
    await expect(page.getByText(pickupNote)).toBeVisible();
    await saveScreenshot(page, `pickup-note-${user.role}`);
  }
});
