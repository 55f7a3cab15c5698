import { accounts } from '@resort-taxi/dev/accounts.ts';
import { SIDE_BY_SIDE_PATH } from '@resort-taxi/dev/contract.ts';
import { seedAccounts } from '@resort-taxi/dev/server/seed-accounts.ts';
import { bookRide, goOnline } from './harness/actions.ts';
import { DESKTOP_VIEWPORT, expect, saveScreenshot, test } from './harness/test.ts';

test('rider and driver sign in with a click each, and a control drives the car', async ({
  world,
  openApp,
}) => {
  await seedAccounts(world.context, Object.values(accounts));
  const page = await openApp(null, { path: SIDE_BY_SIDE_PATH, viewport: DESKTOP_VIEWPORT });
  const rider = page.frameLocator('[title=Rider]');
  const driver = page.frameLocator('[title=Driver]');

  await page.getByRole('button', { name: 'Sign in as rider' }).click();
  await page.getByRole('button', { name: 'Sign in as driver' }).click();
  await goOnline(driver);
  await bookRide(rider);
  await driver.getByRole('button', { name: 'Accept' }).click();

  const remainingDistance = page.getByText(/km to Fairmont/);
  const initialText = await remainingDistance.innerText();
  await page.getByRole('button', { name: 'Drive to pick-up' }).click();
  await expect(remainingDistance).not.toHaveText(initialText);
  await saveScreenshot(page, 'side-by-side');
});

test('a sign-in does not move the other sign-in buttons', async ({ world, openApp }) => {
  await seedAccounts(world.context, [accounts.rider, accounts.driver2]);
  const page = await openApp(null, { path: SIDE_BY_SIDE_PATH, viewport: DESKTOP_VIEWPORT });
  const lastButton = page.getByRole('button', { name: 'Sign in as agent' });
  const initialBox = await lastButton.boundingBox();

  await page.getByRole('button', { name: 'Sign in as rider' }).click();
  await page.getByRole('button', { name: 'Sign in as driver' }).click();

  await expect(page.getByRole('button', { name: 'Sign out' })).toHaveCount(2);
  expect(await lastButton.boundingBox()).toEqual(initialBox);
});

test('the agent signs in with a click', async ({ world, openApp }) => {
  await seedAccounts(world.context, [accounts.agent]);
  const page = await openApp(null, { path: SIDE_BY_SIDE_PATH, viewport: DESKTOP_VIEWPORT });

  await page.getByRole('button', { name: 'Sign in as agent' }).click();

  const agentFrame = page.locator('iframe[title=Agent]');
  await agentFrame.scrollIntoViewIfNeeded();
  await expect(
    agentFrame.contentFrame().getByRole('heading', { name: 'Live board' }),
  ).toBeVisible();
  await saveScreenshot(page, 'side-by-side-agent');
});

test('the rider signs out with a click', async ({ world, openApp }) => {
  await seedAccounts(world.context, [accounts.rider]);
  const page = await openApp(null, { path: SIDE_BY_SIDE_PATH, viewport: DESKTOP_VIEWPORT });
  const whereTo = page.frameLocator('[title=Rider]').getByRole('button', { name: 'Where to?' });
  await page.getByRole('button', { name: 'Sign in as rider' }).click();
  await expect(whereTo).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(whereTo).toBeHidden();
  await expect(page.getByRole('button', { name: 'Sign in as rider' })).toBeEnabled();
});
