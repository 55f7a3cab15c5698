import { rideUntil } from '../support/rides.ts';
import { expect, test } from './harness/test.ts';
import { clickButton } from './screens/audit-steps.ts';

async function closeAndKeepEditing(page) {
  await clickButton(page.getByRole('dialog'), 'Close');
  await clickButton(page, 'Keep editing');
}

test('the name dialog discards an edit only after confirmation', async ({ world, openApp }) => {
  const rider = await world.rider();
  const page = await openApp(rider, { path: '/account' });
  await clickButton(page, 'Edit name');
  await page.getByRole('textbox').fill('Alexandra');

  await closeAndKeepEditing(page);
  await expect(page.getByRole('textbox')).toHaveValue('Alexandra');

  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(rider.name)).toBeVisible();
});

test('the phone dialog asks before it discards a number or a code', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { path: '/account' });
  await clickButton(page, /^Add your phone/);
  const numberField = page.getByRole('textbox', { name: 'Mobile number' });
  const codeField = page.getByRole('textbox', { name: 'Code' });

  await numberField.fill('6049380122');
  await closeAndKeepEditing(page);
  await expect(numberField).toHaveValue('6049380122');

  await clickButton(page, 'Send code');
  await codeField.fill('123');
  await closeAndKeepEditing(page);
  await expect(codeField).toHaveValue('123');
});

test('the receipt dialog asks before it discards an address', async ({ world, openApp }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  const page = await openApp(rider, { path: `/trips/${trip.id}` });
  await clickButton(page, 'E-mail receipt');
  const addressField = page.getByRole('textbox', { name: 'E-mail address' });
  await addressField.fill('expenses@example.com');

  await closeAndKeepEditing(page);

  await expect(addressField).toHaveValue('expenses@example.com');
});
