import { getDateInDays, uploadDocument } from '../support/documents.ts';
import { getOffer, north, pickup, requestRide, rideUntil } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';
import { clickButton } from './screens/audit-steps.ts';

/** Navigates inside the app, so that the browser's Back button does not unload the page. */
async function openDetailPage(page, sectionName, rowName) {
  await page.getByRole('navigation').getByRole('link', { name: sectionName }).click();
  const table = page.getByRole('table', { name: sectionName, exact: true });
  await table.getByText(rowName).first().click();
}

async function reopenAfterBack(page, buttonName) {
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await clickButton(page, buttonName);
}

/** Cab 7 is beyond the match radius, so only an agent can offer it the trip. */
async function openDialogAndChooseCab(world, openApp) {
  const page = await openApp(await world.agent());
  const driver = await world.driver({ at: north(pickup, 20_000), cab: { cabNumber: 7 } });
  await requestRide(await world.rider());
  await openDetailPage(page, 'Trips', 'Alex Morgan');
  await clickButton(page, 'Choose cab');
  const cabOption = page.getByRole('radio', { name: /Cab 7/ });
  await cabOption.click();
  return { page, driver, cabOption };
}

async function openTripInProgress(world, openApp) {
  const { rider } = await rideUntil(world, 'in_progress');
  const page = await openApp(await world.agent());
  await openDetailPage(page, 'Trips', rider.name);
  return page;
}

test('a chosen cab survives the browser’s Back button', async ({ world, openApp }) => {
  const { page, driver, cabOption } = await openDialogAndChooseCab(world, openApp);

  await reopenAfterBack(page, 'Choose cab');

  await expect(cabOption).toBeChecked();
  await saveScreenshot(page, 'draft-cab');
  await clickButton(page, 'Send offer');
  await expect.poll(() => getOffer(driver)).not.toBeNull();
});

test('closing a dialog asks before it discards a chosen cab', async ({ world, openApp }) => {
  const { page, cabOption } = await openDialogAndChooseCab(world, openApp);

  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Choose cab');
  await expect(cabOption).not.toBeChecked();
});

test('a trip’s completion survives the browser’s Back button', async ({ world, openApp }) => {
  const page = await openTripInProgress(world, openApp);
  const minutesField = page.getByRole('textbox', { name: 'Length of the ride' });
  const destinationSwitch = page.getByRole('switch', { name: 'The cab reached the destination' });
  await clickButton(page, 'Complete trip');
  await minutesField.fill('42');
  await destinationSwitch.click();

  await reopenAfterBack(page, 'Complete trip');

  await expect(destinationSwitch).not.toBeChecked();
  await expect(minutesField).toHaveValue('42');
  await saveScreenshot(page, 'draft-completion');
});

test('a new destination survives the browser’s Back button', async ({ world, openApp }) => {
  const page = await openTripInProgress(world, openApp);
  await clickButton(page, 'Change destination');
  await page.getByRole('textbox', { name: 'New destination' }).fill('Creekside Gondola');
  await page.getByRole('list', { name: 'Matching places' }).getByText('Creekside Gondola').click();

  await reopenAfterBack(page, 'Change destination');

  await expect(page.getByRole('dialog')).toContainText(/Creekside Gondola.*Whole trip/);
  await saveScreenshot(page, 'draft-destination');
});

test('a document’s expiry date survives the browser’s Back button', async ({ world, openApp }) => {
  const driver = await world.driver();
  await uploadDocument(world, driver, { kind: 'insurance' });
  const expiresOn = getDateInDays(world, 100);
  const page = await openApp(await world.agent());
  await openDetailPage(page, 'Drivers', driver.name);
  await clickButton(page, 'Accept: Insurance');
  await page.getByLabel('Expiry date').fill(expiresOn);

  await reopenAfterBack(page, 'Accept: Insurance');

  await expect(page.getByLabel('Expiry date')).toHaveValue(expiresOn);
  await saveScreenshot(page, 'draft-expiry-date');
});
