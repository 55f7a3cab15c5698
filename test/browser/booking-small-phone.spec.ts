import { addPlace, chalet } from '../support/places.ts';
import { cards, north } from '../support/rides.ts';
import { chooseDestination } from './harness/actions.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';
import { clickButton } from './screens/audit-steps.ts';

const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
const MIN_MAP_HEIGHT = 0.3 * SMALL_PHONE_VIEWPORT.height;
const PICKUP_NOTE = 'Meet at the lower door, beside the ski lockers';

/** The pick-up's note makes the sheet's content taller than its share of the screen. */
async function openBookingWithNote(world, openApp, card = cards.good) {
  await addPlace(await world.agent(), { pickupNote: PICKUP_NOTE });
  await world.driver({ at: north(chalet, 500) });
  const rider = await world.rider({ card });
  const page = await openApp(rider, { viewport: SMALL_PHONE_VIEWPORT, position: chalet });
  await chooseDestination(page, 'Fairmont Chateau Whistler');
  await expect(page.getByText('The most you’ll pay')).toBeVisible();
  await expect(page.getByText(PICKUP_NOTE)).toBeVisible();
  return page;
}

async function expectMapPriceAndAction(page, actionName) {
  const sheetGrip = await page.getByRole('button', { name: 'Show more of the map' }).boundingBox();
  expect(sheetGrip.y).toBeGreaterThanOrEqual(MIN_MAP_HEIGHT);
  await expect(page.getByRole('heading', { name: /^\$/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: actionName })).toBeInViewport({ ratio: 1 });
}

test('a pick-up note leaves the map, price and action in view', async ({ world, openApp }) => {
  const page = await openBookingWithNote(world, openApp);

  await expectMapPriceAndAction(page, 'Request ride');
  await saveScreenshot(page, 'booking-small-note');
});

test('the sheet scrolls to the pick-up note', async ({ world, openApp }) => {
  const page = await openBookingWithNote(world, openApp);

  await page.getByText('The most you’ll pay').hover();
  await page.mouse.wheel(0, SMALL_PHONE_VIEWPORT.height);

  await expect(page.getByText(PICKUP_NOTE)).toBeInViewport({ ratio: 1 });
  await saveScreenshot(page, 'booking-small-scrolled');
});

test('a declined card leaves the map, price and action in view', async ({ world, openApp }) => {
  const page = await openBookingWithNote(world, openApp, cards.declined);

  await clickButton(page, 'Request ride');

  await expect(page.getByText('Nothing was charged')).toBeInViewport({ ratio: 1 });
  await expectMapPriceAndAction(page, 'Request ride');
  await saveScreenshot(page, 'booking-small-declined');
});

test('a reservation leaves the map, price and action in view', async ({ world, openApp }) => {
  const page = await openBookingWithNote(world, openApp);

  await clickButton(page, 'Now');
  await page.getByRole('radio', { name: 'Pick up at' }).click();
  await clickButton(page, 'Done');

  await expectMapPriceAndAction(page, 'Reserve ride');
  await saveScreenshot(page, 'booking-small-reservation');
});
