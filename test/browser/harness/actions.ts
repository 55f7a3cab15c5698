import { expect } from '@playwright/test';

// User actions that several specs share. `page` is a Page or a FrameLocator.

/** Goes from the rider's home map to the estimate for the bundled place named `label`. */
export async function chooseDestination(page, label = 'Creekside Gondola') {
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('textbox', { name: 'Destination' }).fill(label);
  await page
    .getByRole('list', { name: 'Matching places' })
    .getByText(label, { exact: true })
    .click();
}

/** Goes from the rider's home map to the Searching screen. */
export async function bookRide(page, label = undefined) {
  await chooseDestination(page, label);
  await page.getByRole('button', { name: 'Request ride' }).click();
  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
}

export async function goOnline(page) {
  const onlineSwitch = page.getByRole('switch', { name: 'Online' });
  await onlineSwitch.click();
  await expect(onlineSwitch).toBeChecked();
}
