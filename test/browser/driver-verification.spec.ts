import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import {
  createAcceptedDocument,
  createImage,
  getDateInDays,
  samplePdf,
} from '../support/documents.ts';
import { pickup, requestRide } from '../support/rides.ts';
import { goOnline } from './harness/actions.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

const pdfFile = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: samplePdf };
const pngFile = {
  name: 'scan.png',
  mimeType: 'image/png',
  buffer: await createImage().png().toBuffer(),
};

const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (await chooser).setFiles(file);
}

/** Starts and ends on the list of documents. */
async function submitDocument(page, name, file, expiresOn = undefined) {
  await page.getByRole('button', { name }).click();
  await chooseFile(page, file);
  if (expiresOn) await page.getByLabel('Expiry date').fill(expiresOn);
  await clickButton(page, 'Send to dispatch');
  await expect(page.getByRole('button', { name: `${name} In review` })).toBeVisible();
}

test('a new user is made a driver, uploads documents, is verified, drives and is suspended', async ({
  world,
  openApp,
}) => {
  const user = await world.rider({ name: 'Noah Fraser' });
  const driverPage = await openApp(user, { position: pickup });
  const agentPage = await openApp(await world.agent(), { path: '/agent/drivers' });
  const dialog = agentPage.getByRole('dialog');
  const onlineSwitch = driverPage.getByRole('switch', { name: 'Online' });

  await test.step('the agent grants the Driver role', async () => {
    await clickButton(agentPage, 'Add driver');
    await dialog.getByLabel('E-mail or phone').fill(user.email);
    await dialog.getByLabel('Cab number').fill('21');
    await dialog.getByLabel('Plate').fill('wt4 88d');
    await dialog.getByLabel('Make and model').fill('Subaru Outback');
    await dialog.getByLabel('Colour').fill('Grey');
    await saveScreenshot(agentPage, 'add-driver');
    await clickButton(dialog, 'Add driver');
    await expect(onlineSwitch).toBeDisabled();
    await saveScreenshot(driverPage, 'driver-unverified');
  });

  await test.step('the driver uploads four documents', async () => {
    const expiresOn = getDateInDays(world, 300);
    await driverPage.getByRole('button', { name: '4 documents to upload' }).click();
    await submitDocument(driverPage, 'Photo', pngFile);
    await submitDocument(driverPage, 'Driver’s licence', pngFile, expiresOn);
    await saveScreenshot(driverPage, 'documents');
    await submitDocument(driverPage, 'Record check', pdfFile, expiresOn);
    await submitDocument(driverPage, 'Insurance', pdfFile, expiresOn);
    await clickButton(driverPage, 'Back');
  });

  await test.step('the agent views them and verifies', async () => {
    const licenceImage = agentPage.getByRole('group', { name: 'Driver’s licence' }).locator('img');
    await expect(licenceImage).toHaveJSProperty('naturalWidth', 900);
    const download = agentPage.waitForEvent('download');
    await clickButton(agentPage, 'Download insurance.pdf');
    expect((await download).suggestedFilename()).toBe('insurance.pdf');
    await saveScreenshot(agentPage, 'driver-review');
    await clickButton(agentPage, 'Verify');
    await clickButton(dialog, 'Verify');
  });

  await test.step('the driver completes a trip, and the rider sees the photo', async () => {
    await goOnline(driverPage);
    const rider = await world.rider();
    await requestRide(rider);
    await clickButton(driverPage, 'Accept');
    const riderPage = await openApp(rider);
    await expect(riderPage.locator('img')).toHaveJSProperty('naturalWidth', 512);
    for (const step of ['Arrived at pick-up', 'Start trip', 'End trip', 'Done']) {
      await clickButton(driverPage, step);
    }
  });

  await test.step('the agent suspends the driver', async () => {
    await clickButton(agentPage, 'Suspend');
    await dialog.getByLabel('Reason').fill('Complaint under review');
    await clickButton(dialog, 'Suspend');
    await expect(driverPage.getByText('Your account is suspended')).toBeVisible();
    await expect(onlineSwitch).not.toBeChecked();
    await expect(driverPage.getByRole('button', { name: 'Call dispatch' })).toBeVisible();
    await expect(agentPage.getByText('Complaint under review')).toBeVisible();
  });
});

test('a long file name leaves its remove button on screen', async ({ world, openApp }) => {
  const page = await openApp(await world.driver(), { path: '/documents/insurance' });

  await chooseFile(page, { ...pngFile, name: 'IMG_20270109_insurance_renewal_scan.png' });

  await expect(page.getByRole('button', { name: 'Remove' })).toBeInViewport({ ratio: 1 });
});

test('expired insurance keeps a driver offline until an agent accepts the renewal', async ({
  world,
  openApp,
}) => {
  const [driver, agent] = [await world.driver(), await world.agent()];
  const params = await createAcceptedDocument(world, driver, { kind: 'insurance' });
  await agent.call(documentRoutes.accept, {
    params,
    body: { expiresOn: getDateInDays(world, -1) },
  });
  const driverPage = await openApp(driver, { position: pickup });
  await expect(driverPage.getByText('Expired: Insurance')).toBeVisible();
  await expect(driverPage.getByRole('switch', { name: 'Online' })).toBeDisabled();
  await saveScreenshot(driverPage, 'driver-expired');

  await driverPage.getByRole('button', { name: 'Your documents' }).click();
  await submitDocument(driverPage, 'Insurance', pdfFile, getDateInDays(world, 365));
  await clickButton(driverPage, 'Back');
  const agentPage = await openApp(agent, { path: `/agent/drivers/${driver.id}` });
  await clickButton(agentPage, 'Accept: Insurance');
  await saveScreenshot(agentPage, 'accept-document');
  await clickButton(agentPage.getByRole('dialog'), 'Accept');

  await goOnline(driverPage);
});
