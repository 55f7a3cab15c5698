import { accounts } from '@resort-taxi/dev/accounts.ts';
import { SIDE_BY_SIDE_PATH } from '@resort-taxi/dev/contract.ts';
import { seedAccounts } from '@resort-taxi/dev/server/seed-accounts.ts';
import { DESKTOP_VIEWPORT, expect, saveScreenshot, test } from './harness/test.ts';

test('rider and driver sign in with a click each, and a control drives the car', async ({
  world,
  openApp,
}) => {
  await seedAccounts(world.context, Object.values(accounts));
  const page = await openApp(null, { path: SIDE_BY_SIDE_PATH, viewport: DESKTOP_VIEWPORT });
  const rider = page.frameLocator('[title=Rider]');
  const driver = page.frameLocator('[title=Driver]');
  await saveScreenshot(page, 'side-by-side-signed-out');

  await page.getByRole('button', { name: 'Sign in as rider' }).click();
  await page.getByRole('button', { name: 'Sign in as driver' }).click();
  await driver.getByRole('switch', { name: 'Online' }).click();
  await rider.getByRole('button', { name: 'Where to?' }).click();
  await rider.getByRole('textbox', { name: 'Destination' }).fill('Creekside Gondola');
  await rider
    .getByRole('button', { name: /^Creekside Gondola/ })
    .first()
    .click();
  await rider.getByRole('button', { name: 'Request ride' }).click();
  await driver.getByRole('button', { name: 'Accept' }).click();

  const distanceLeft = page.getByText(/km to Fairmont/);
  const before = await distanceLeft.innerText();
  await page.getByRole('button', { name: 'Drive to pick-up' }).click();
  await expect(distanceLeft).not.toHaveText(before);
  await saveScreenshot(page, 'side-by-side');
});
