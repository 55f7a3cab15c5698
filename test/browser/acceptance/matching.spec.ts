import { north, pickup, requestRide } from '../../support/rides.ts';
import { bookRide, goOnline } from '../harness/actions.ts';
import { expect, saveScreenshot, test } from '../harness/test.ts';

test.use({ hasMapLibre: true });

test('Check 4: Match', async ({ world, openApp }) => {
  const driver = await world.driver();
  const driverPage = await openApp(driver, { position: north(pickup, 2000) });
  const riderPage = await openApp(await world.rider(), { position: pickup });
  await goOnline(driverPage);

  await bookRide(riderPage);
  await expect(driverPage.getByRole('heading', { name: 'New request' })).toBeVisible({
    timeout: 5000,
  });
  await driverPage.getByRole('button', { name: 'Accept' }).click();

  await expect(riderPage.getByRole('heading', { name: /^Accepted/ })).toBeVisible();
  await expect(riderPage.getByRole('group', { name: `Plate ${driver.plate}` })).toBeVisible();
});

test('Check 5: Decline cascade', async ({ world, openApp }) => {
  const nearestPage = await openApp(await world.driver(), { position: north(pickup, 500) });
  const secondPage = await openApp(await world.driver(), { position: north(pickup, 3000) });
  await goOnline(nearestPage);
  await goOnline(secondPage);
  await requestRide(await world.rider());
  await expect(nearestPage.getByRole('heading', { name: 'New request' })).toBeVisible();
  await expect(secondPage.getByText('Waiting for requests')).toBeVisible();

  await nearestPage.getByRole('button', { name: 'Decline' }).click();

  // Shorter than the 20 s after which the first offer would expire without the decline.
  await expect(secondPage.getByRole('heading', { name: 'New request' })).toBeVisible({
    timeout: 10_000,
  });
  await expect(nearestPage.getByText('Waiting for requests')).toBeVisible();
});

test('Check 6: No driver', async ({ world, openApp }) => {
  const page = await openApp(await world.rider());
  await bookRide(page);

  await world.advance(120);

  await expect(page.getByRole('heading', { name: 'No drivers available' })).toBeVisible();
  await saveScreenshot(page, 'no-driver');
  await page.getByRole('button', { name: 'Retry', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
});

test('Check 11: Unverified driver', async ({ world, openApp }) => {
  const page = await openApp(await world.driver({ cab: { verification: 'pending' } }));

  await expect(page.getByRole('switch', { name: 'Online', checked: false })).toBeDisabled();
  await expect(
    page.getByText('You can go online once dispatch has verified your documents'),
  ).toBeVisible();
  await saveScreenshot(page, 'unverified');
});
