import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { acceptCurrentOffer, createBooking, getTimeAfter, guest } from '../support/bookings.ts';
import { about, pickup, requestRide, rideUntil } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

const getWaitlistHeading = (page) => page.getByRole('heading', { name: 'On the waiting list' });

test('a rider keeps their place at bar close and gets the next free cab', async ({
  world,
  openApp,
}) => {
  const { driver, trip: earlierTrip } = await rideUntil(world, 'in_progress');
  async function failSearch() {
    world.clock.advance(SEARCH_SECONDS - 20);
    await driver.moveTo(pickup);
    await world.advance(20);
    await driver.moveTo(pickup);
  }
  const rider = await world.rider();
  const page = await openApp(rider);
  const { bookingId } = await requestRide(rider);
  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();

  await failSearch();
  await expect(page.getByRole('heading', { name: 'No drivers available' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('About 20 min')).toBeVisible();
  await saveScreenshot(page, 'no-drivers');
  await page.getByRole('button', { name: 'Keep my place' }).click();
  await expect(getWaitlistHeading(page)).toBeVisible();

  await failSearch();
  await requestRide(await world.rider());
  await expect(getWaitlistHeading(page)).toBeVisible();
  await saveScreenshot(page, 'waiting-list');

  await driver.moveTo(pickup);
  await driver.call(tripRoutes.end, about(earlierTrip, { at: world.clock.now().toISOString() }));
  await world.advance();
  expect(await acceptCurrentOffer(driver)).toMatchObject({ bookingId });
  await expect(page.getByRole('group', { name: `Plate ${driver.plate}` })).toBeVisible();
});

test('a rider reopens the app and leaves the waiting list', async ({ world, openApp }) => {
  const rider = await world.rider();
  const page = await openApp(rider, { colorScheme: 'dark', viewport: { width: 360, height: 640 } });
  await requestRide(rider);
  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
  await world.advance(SEARCH_SECONDS);
  await expect(page.getByText('No estimate')).toBeVisible();
  await saveScreenshot(page, 'no-drivers-no-estimate');
  await page.getByRole('button', { name: 'Keep my place' }).click();
  await expect(getWaitlistHeading(page)).toBeVisible();

  await page.goto('about:blank');
  await world.advance(SEARCH_SECONDS);
  await page.goto('/');
  await expect(getWaitlistHeading(page)).toBeVisible();
  await saveScreenshot(page, 'waiting-list-no-estimate');
  await page.getByRole('button', { name: 'Leave the list' }).click();

  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  expect((await rider.call(tripRoutes.list)).items).toMatchObject([{ status: 'cancelled' }]);
});

test('an agent’s open dialog survives the renewal of a guest’s search', async ({
  world,
  openApp,
}) => {
  const agent = await world.agent();
  const { tripId } = await createBooking(world, agent, { guest, pickupAt: getTimeAfter(world, 0) });
  const page = await openApp(agent, { path: `/agent/trips/${tripId}` });
  await expect(page.getByText('Expected wait')).toBeVisible();
  await saveScreenshot(page, 'agent-expected-wait');
  await page.getByRole('button', { name: 'Cancel trip' }).click();
  const reasonField = page.getByRole('textbox', { name: 'Reason' });
  await reasonField.fill('Guest took the bus');

  await world.advance(SEARCH_SECONDS);
  await expect(page).not.toHaveURL(`/agent/trips/${tripId}`);
  await reasonField.press('Enter');

  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Guest took the bus');
});
