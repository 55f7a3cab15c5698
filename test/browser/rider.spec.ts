import { cards, rideUntil } from '../support/rides.ts';
import { chooseDestination } from './harness/actions.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test('reopening the app mid-trip returns to the trip', async ({ world, openApp }) => {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  const page = await openApp(rider);

  await page.goto('/');

  await expect(page).toHaveURL(`/trips/${trip.id}`);
  await expect(page.getByRole('group', { name: `Plate ${driver.plate}` })).toBeVisible();
});

test('a declined card blocks the request until the rider pays another way', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.rider());
  await chooseDestination(page);
  await page.getByRole('button', { name: 'Pay the driver' }).click();
  await page.getByRole('button', { name: 'Add a card' }).click();
  await page.getByRole('textbox', { name: 'Card number' }).fill(cards.declined);
  await page.getByRole('button', { name: 'Save card' }).click();

  await page.getByRole('button', { name: 'Request ride' }).click();
  await expect(page.getByText('Card declined')).toBeVisible();
  await saveScreenshot(page, 'card-declined');

  await page.getByRole('button', { name: 'Card ending 0002' }).click();
  await page.getByRole('radio', { name: 'Pay the driver' }).click();
  await page.getByRole('button', { name: 'Request ride' }).click();
  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
});

test('a recent destination is requested in two taps', async ({ world, openApp }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  const page = await openApp(rider);

  await page.getByRole('list', { name: 'Recent places' }).getByText(trip.dropoff.label).click();
  await page.getByRole('button', { name: 'Request ride' }).click();

  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
});

test.describe(() => {
  test.use({ hasMapLibre: true });

  test('a rider who denied location pins the pick-up on the map', async ({ world, openApp }) => {
    const page = await openApp(await world.rider(), { locationMode: 'denied' });
    await chooseDestination(page);
    await expect(page.getByText('Type your pick-up or pin it on the map.')).toBeVisible();
    await saveScreenshot(page, 'location-denied');

    await page.getByRole('button', { name: 'Pin on map' }).click();
    await saveScreenshot(page, 'pin');
    await page.getByRole('button', { name: 'Confirm pick-up' }).click();

    await expect(page.getByRole('button', { name: 'Request ride' })).toBeEnabled();
  });
});

test('a booking in progress survives a rotation, and Back then Forward', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.rider());
  await chooseDestination(page);
  await page.getByRole('button', { name: '1 rider' }).click();

  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('checkbox', { name: 'Wheelchair' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  await page.goForward();

  await expect(page.getByRole('button', { name: 'Destination Creekside Gondola' })).toBeVisible();
  await expect(page.getByText('Wheelchair', { exact: true })).toBeVisible();
});
