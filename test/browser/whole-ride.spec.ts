import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { cards, pickup, rideUntil } from '../support/rides.ts';
import { bookRide, goOnline } from './harness/actions.ts';
import { expect, saveScreenshot, setDevicePosition, test } from './harness/test.ts';

test.use({ hasMapLibre: true });

const fairmont = bundledPlace('Fairmont Chateau Whistler');
const creekside = bundledPlace('Creekside Gondola');

test('a ride from the Fairmont to Creekside ends in a paid, rated receipt', async ({
  world,
  openApp,
}) => {
  const rider = await world.rider({ card: cards.good });
  const riderPage = await openApp(rider, { position: fairmont });
  const driverPage = await openApp(await world.driver(), { position: fairmont });
  await goOnline(driverPage);

  await bookRide(riderPage, creekside.label);
  await driverPage.getByRole('button', { name: 'Accept' }).click();
  await driverPage.getByRole('button', { name: 'Arrived at pick-up' }).click();
  await driverPage.getByRole('button', { name: 'Start trip' }).click();
  await expect(riderPage.getByText(`Destination: ${creekside.label}`)).toBeVisible();

  await world.advance(10 * 60);
  // The driver's app adopts the advanced clock at the next heartbeat.
  await expect(driverPage.getByText(/· 10 min$/)).toBeVisible();
  await setDevicePosition(driverPage, creekside);
  await driverPage.getByRole('button', { name: 'End trip' }).click();
  await riderPage.getByRole('radio', { name: '5 stars' }).click();

  await expect(riderPage.getByText('Paid by card')).toBeVisible();
  await expect(driverPage.getByRole('heading', { name: 'Paid by card' })).toBeVisible();
  await expect
    .poll(() => rider.call(tripRoutes.list, { query: {} }))
    .toMatchObject({ items: [{ status: 'completed', paymentStatus: 'captured', rating: 5 }] });
});

test('after a driver cancels with a reason, the rider finds another cab in one tap', async ({
  world,
  openApp,
}) => {
  const { rider, driver } = await rideUntil(world, 'accepted');
  const riderPage = await openApp(rider);
  await expect(riderPage.getByRole('group', { name: `Plate ${driver.plate}` })).toBeVisible();
  const driverPage = await openApp(driver, { position: pickup });

  await driverPage.getByRole('button', { name: 'More actions' }).click();
  await driverPage.getByRole('button', { name: 'Cancel trip' }).click();
  await driverPage.getByRole('radio', { name: 'Problem with my cab' }).click();
  await saveScreenshot(driverPage, 'driver-cancel');
  await driverPage.getByRole('dialog').getByRole('button', { name: 'Cancel trip' }).click();
  await riderPage.getByRole('button', { name: 'Find another cab', exact: true }).click();

  await expect(riderPage.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
});
