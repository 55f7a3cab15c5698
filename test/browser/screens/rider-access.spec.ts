import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { acceptCurrentOffer } from '../../support/bookings.ts';
import { about, pickup, requestRide, rideUntil } from '../../support/rides.ts';
import { expect, test } from '../harness/test.ts';
import { createDriver, createRider, longJourney } from './audit-data.ts';

const MAX_TAB_PRESSES = 30;

/** Presses Tab until `control` has the focus, then presses Enter. */
async function activateByKeyboard(page, control) {
  await expect(control).toBeEnabled();
  const focusedControl = control.and(page.locator(':focus-visible'));
  for (let count = 0; count < MAX_TAB_PRESSES && !(await focusedControl.isVisible()); count++)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('a ride can be booked by keyboard alone', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { position: pickup });

  await activateByKeyboard(page, page.getByRole('button', { name: 'Where to?' }));
  await expect(page.getByRole('textbox', { name: 'Destination' })).toBeFocused();
  await page.keyboard.type('Creekside G');
  await activateByKeyboard(page, page.getByRole('button', { name: /^Creekside Gondola/ }));
  await activateByKeyboard(page, page.getByRole('button', { name: 'Request ride' }));

  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
});

test('a ride can be booked by roles and names, without the map or a location', async ({
  world,
  openApp,
}) => {
  const rider = await world.rider();
  const page = await openApp(rider, { locationMode: 'denied' });

  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('textbox', { name: 'Destination' }).fill('Creekside Gondola');
  await page.getByRole('button', { name: /^Creekside Gondola/ }).click();
  await page.getByRole('textbox', { name: 'Pick-up' }).fill('Village Gondola');
  await page.getByRole('button', { name: /^Village Gondola/ }).click();
  await expect(page.getByRole('status').filter({ hasText: /\$\d+\.\d\d/ })).toBeAttached();
  await page.getByRole('button', { name: 'Request ride' }).click();

  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
  expect(await rider.call(tripRoutes.current)).toMatchObject({
    trip: { pickup: { label: 'Village Gondola' }, dropoff: { label: 'Creekside Gondola' } },
  });
});

test('each trip status is announced in a live region', async ({ world, openApp }) => {
  const rider = await world.rider();
  const trip = await requestRide(rider);
  const page = await openApp(rider);
  const liveRegion = page.getByRole('status').filter({ hasText: 'Trip status' });
  await expect(liveRegion).toHaveText('Trip status: Requested');

  const driver = await world.driver({ at: pickup });
  await expect(async () => {
    await world.advance();
    await acceptCurrentOffer(driver);
  }).toPass();
  await expect(liveRegion).toHaveText(/Trip status: (Accepted|Arriving)/);
  await driver.call(tripRoutes.arrive, about(trip));
  await expect(liveRegion).toHaveText('Trip status: Arrived');
  await driver.call(tripRoutes.start, about(trip));
  await expect(liveRegion).toHaveText('Trip status: In progress');
});

test('an alert does not cover the SOS button', async ({ world, openApp }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  const page = await openApp(rider);
  const buttonBox = await page.getByRole('button', { name: 'Emergency (SOS)' }).boundingBox();

  await driver.call(tripRoutes.arrive, about(trip));

  const alertBox = await page.getByRole('alert').filter({ hasText: driver.plate }).boundingBox();
  expect(alertBox.x + alertBox.width).toBeLessThan(buttonBox.x);
});

test('a small phone shows the boarding code and the plate without scrolling', async ({
  world,
  openApp,
}) => {
  const rider = await createRider(world, { wantsBoardingCode: true });
  const driver = await createDriver(world);
  await rideUntil(world, 'arrived', { rider, driver, ...longJourney });

  const page = await openApp(rider, { viewport: { width: 360, height: 640 } });

  await expect(page.getByRole('group', { name: /^Boarding code/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: /^Plate/ })).toBeInViewport({ ratio: 1 });
});

test('a change to the account keeps the keyboard focus', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { path: '/account' });
  const frenchOption = page.getByRole('radio', { name: 'Français' });

  await frenchOption.press('Space');

  await expect(page.getByRole('heading', { name: 'Compte', exact: true })).toBeVisible();
  await expect(frenchOption).toBeFocused();
});
