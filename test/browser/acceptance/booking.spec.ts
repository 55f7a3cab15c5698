import { town } from '@resort-taxi/domain/town.ts';
import { north, routerOf } from '../../support/rides.ts';
import { chooseDestination } from '../harness/actions.ts';
import { expect, saveScreenshot, test } from '../harness/test.ts';

test.use({ hasMapLibre: true });

test('Check 2: Fare estimate', async ({ world, openApp }) => {
  world.providers.routing = routerOf(5, 10);
  const page = await openApp(await world.rider());

  await chooseDestination(page);

  await expect(page.getByText('5.0 km · 10 min')).toBeVisible();
  await expect(page.getByText('Base $4.00 + distance $11.00 + time $4.50')).toBeVisible();
  await expect(page.getByText('Fare $19.50 + GST $0.98')).toBeVisible();
  await expect(page.getByRole('heading', { name: '$20.48' })).toBeVisible();
  await saveScreenshot(page, 'estimate');
});

test('Check 3: Out of area', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { position: north(town.centre, 60_000) });

  await chooseDestination(page);

  await expect(page.getByRole('button', { name: 'Request ride' })).toBeDisabled();
  await expect(page.getByText('Outside our service area')).toBeVisible();
  await saveScreenshot(page, 'out-of-area');
});
