import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { pickup, requestRide } from '../support/rides.ts';
import { goOnline } from './harness/actions.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test('a driver meters a street hail and e-mails the receipt', async ({ world, openApp }) => {
  const page = await openApp(await world.driver(), { position: bundledPlace('Village Gondola') });
  await goOnline(page);
  await saveScreenshot(page, 'driver-online');
  await page.getByRole('button', { name: 'Street hail' }).click();
  await page.getByRole('button', { name: 'Start meter' }).click();
  await expect(page.getByText('Running fare')).toBeVisible();
  await saveScreenshot(page, 'hail-running');
  await page.getByRole('button', { name: 'End trip' }).click();
  await expect(page.getByRole('status').getByText('$8.40', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'hail-ended');

  await page.getByRole('button', { name: 'E-mail receipt' }).click();
  await page.getByRole('textbox').fill('guest@example.com');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => world.providers.mailbox.to('guest@example.com'))
    .toMatchObject([{ text: expect.stringContaining('$8.40') }]);
});

test('a driver on a break gets a waiting request only after resuming', async ({
  world,
  openApp,
}) => {
  const driver = await world.driver({ at: pickup });
  const page = await openApp(driver, { position: pickup });
  await page.getByRole('button', { name: 'Break' }).click();
  await expect(page.getByText('On break')).toBeVisible();
  await saveScreenshot(page, 'driver-break');

  await requestRide(await world.rider());
  await world.advance();
  expect(await driver.call(dispatchRoutes.offer)).toEqual({ offer: null });
  await page.getByRole('button', { name: 'Resume' }).click();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});
