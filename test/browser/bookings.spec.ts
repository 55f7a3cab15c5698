import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { addSeconds, DAY, townDate, townInstant } from '@resort-taxi/domain/time.ts';
import {
  acceptCurrentOffer,
  advanceToMinutesBefore,
  listTexts,
  skiVan,
} from '../support/bookings.ts';
import { about, north, pickup } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function chooseDestination(page, query) {
  await pressButton(page, 'Where to?');
  await page.getByRole('textbox', { name: 'Destination' }).fill(query);
  await page.keyboard.press('Enter');
}

test('five skiers reserve for a 06:00 flight from Sydney time, and the van comes on time', async ({
  world,
  openApp,
}) => {
  const vanPosition = north(pickup, 6000);
  const sedan = await world.driver({ at: pickup });
  const van = await world.driver({ at: vanPosition, cab: skiVan });
  const rider = await world.rider();
  const page = await openApp(rider, { position: pickup, timezoneId: 'Australia/Sydney' });
  const flightDate = townDate(addSeconds(world.clock.now(), 2 * DAY));

  await chooseDestination(page, 'YVR');
  await page.getByRole('checkbox', { name: 'Skis' }).click();
  await pressButton(page, '1 rider');
  for (let count = 1; count < 5; count++) await pressButton(page, 'More passengers');
  await saveScreenshot(page, 'needs');
  await pressButton(page, 'Done');
  await pressButton(page, 'Now');
  await page.getByRole('radio', { name: 'Be there by' }).click();
  await page.getByLabel('Date').fill(flightDate);
  await page.getByLabel('Whistler time').fill('04:00');
  await saveScreenshot(page, 'schedule');
  await pressButton(page, 'Done');
  await saveScreenshot(page, 'reserve');
  await pressButton(page, 'Reserve ride');
  await expect(page.getByText('Be there by 4:00 a.m.')).toBeVisible();
  await saveScreenshot(page, 'reservation');

  const [booking] = (await rider.call(bookingRoutes.list)).items;
  expect(booking.arriveBy).toBe(townInstant(flightDate, '04:00').toISOString());
  await advanceToMinutesBefore(world, booking, 26, [
    [sedan, pickup],
    [van, vanPosition],
  ]);
  const trip = await acceptCurrentOffer(van);
  await pressButton(page, 'Track your ride');
  await expect(page.getByText(van.plate, { exact: true })).toBeVisible();
  await saveScreenshot(page, 'reserved-trip');

  await world.advance(trip.etaSeconds);
  await van.moveTo(pickup);
  const { arrivedAt } = await van.call(tripRoutes.arrive, about(trip));
  expect(Date.parse(arrivedAt)).toBeLessThanOrEqual(Date.parse(booking.pickupAt));
});

test('a wheelchair user gets the ramp van, whose driver sees the note', async ({
  world,
  openApp,
}) => {
  const vanPosition = north(pickup, 2000);
  const sedan = await world.driver({ at: pickup });
  const van = await world.driver({ at: vanPosition, cab: { hasRamp: true } });
  const driverPage = await openApp(van, { position: vanPosition });
  const page = await openApp(await world.rider(), { position: pickup });

  await chooseDestination(page, 'Creekside Gondola');
  await saveScreenshot(page, 'plain-booking');
  await pressButton(page, 'Wheelchair, service animal or a note');
  await page.getByRole('checkbox', { name: 'Wheelchair' }).click();
  await page.getByRole('textbox', { name: 'Note for the driver' }).fill('Lobby door');
  await pressButton(page, 'Done');
  await sedan.moveTo(pickup);
  await pressButton(page, 'Request ride');

  await expect(driverPage.getByText('Wheelchair')).toBeVisible();
  await pressButton(driverPage, 'Accept');
  await expect(driverPage.getByText('Lobby door')).toBeVisible();
  await expect(page.getByText(van.plate, { exact: true })).toBeVisible();
});

test('an agent books two guests of one hotel by keyboard', async ({ world, openApp }) => {
  const agent = await world.agent();
  const page = await openApp(agent, { path: '/agent/bookings' });
  await expect(page.getByText('No bookings to show')).toBeVisible();

  await page.keyboard.press('n');
  await expect(page.getByLabel('Phone number')).toBeFocused();
  await page.keyboard.type('6049380111\nMs Tanaka\nfairmont chateau\nyvr\n\n');
  await expect(page.getByText('Booked for Ms Tanaka')).toBeVisible();

  await page.keyboard.type('604 938 0111\n');
  await expect(page.getByLabel('Passenger name')).toHaveValue('Ms Tanaka');
  await page.keyboard.type('Mr Olsen\n\ncreekside gondola');
  await saveScreenshot(page, 'phone-booking');
  await page.keyboard.type('\n\n');
  await expect(page.getByText('Booked for Mr Olsen')).toBeVisible();

  const hotel = { label: 'Fairmont Chateau Whistler' };
  expect((await agent.call(tripRoutes.list)).items).toMatchObject([
    { status: 'requested', rider: { name: 'Mr Olsen' }, pickup: hotel },
    { status: 'requested', rider: { name: 'Ms Tanaka' }, pickup: hotel },
  ]);
  await expect
    .poll(() => listTexts(world, '+16049380111'))
    .toEqual([
      expect.stringMatching(/Ms Tanaka.*\/share\//s),
      expect.stringMatching(/Mr Olsen.*\/share\//s),
    ]);
});

test('a phone booking whose reply was lost is not made twice after a visit to another page', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/ERR_FAILED/);
  const page = await openApp(await world.agent(), { path: '/agent/bookings/new' });
  await page.route('**/v1/bookings', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await expect(page.getByLabel('Phone number')).toBeFocused();
  await page.keyboard.type('6049380111\nMs Tanaka\nfairmont chateau\nyvr\n\n');
  await expect(page.getByText('No connection')).toBeVisible();
  await saveScreenshot(page, 'phone-booking-lost-reply');
  await page.unrouteAll();

  await page.getByRole('link', { name: 'Team' }).click();
  await page.goBack();
  await pressButton(page, 'Book now');

  await expect(page.getByText('Booked for Ms Tanaka')).toBeVisible();
  expect(await world.db.selectFrom('bookings').select('id').execute()).toHaveLength(1);
});
