import { north, pickup, rideUntil } from '../../support/rides.ts';
import { expect, saveScreenshot, setDevicePosition, test } from '../harness/test.ts';

test.use({ hasMapLibre: true });

/** Opens both apps on an accepted trip whose driver is `metres` north of the pick-up. */
async function openAcceptedTrip(world, openApp, metres) {
  const position = north(pickup, metres);
  const driver = await world.driver({ at: position });
  const { rider } = await rideUntil(world, 'accepted', { driver });
  return { driverPage: await openApp(driver, { position }), riderPage: await openApp(rider) };
}

test('Check 7: Live tracking', async ({ world, openApp }) => {
  const { driverPage, riderPage } = await openAcceptedTrip(world, openApp, 2000);
  const marker = riderPage.getByRole('img', { name: 'Your cab' });
  const getMarkerLatitude = async () => Number(await marker.getAttribute('data-lat'));
  await expect.poll(getMarkerLatitude).toBeCloseTo(north(pickup, 2000).lat, 4);

  const newPosition = north(pickup, 1900);
  await setDevicePosition(driverPage, newPosition);

  await expect.poll(getMarkerLatitude, { timeout: 10_000 }).toBeCloseTo(newPosition.lat, 4);
});

test('Check 8: Arrival rule', async ({ world, openApp }) => {
  const { driverPage, riderPage } = await openAcceptedTrip(world, openApp, 400);
  const arrivedButton = driverPage.getByRole('button', { name: 'Arrived at pick-up' });
  const arrivalAlert = riderPage.getByRole('alert').getByText('Your driver has arrived');

  await arrivedButton.click();
  await expect(driverPage.getByText('You must be within 150 m of the pick-up')).toBeVisible();
  await expect(arrivalAlert).toBeHidden();
  await saveScreenshot(driverPage, 'too-far');

  await setDevicePosition(driverPage, north(pickup, 100));
  await arrivedButton.click();
  await expect(arrivalAlert).toBeVisible();
  await expect(driverPage.getByRole('button', { name: 'Start trip' })).toBeVisible();
});
