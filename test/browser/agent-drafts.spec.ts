import { expect, test } from './harness/test.ts';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).first().click();

test('the console loses no typed text without asking', async ({ world, openApp }) => {
  const page = await openApp(await world.agent(), { path: '/agent/bookings/new' });
  const nameField = page.getByLabel('Passenger name');
  const contactField = page.getByLabel('E-mail or phone');

  await test.step('a booking survives a visit to another page', async () => {
    await nameField.fill('Ms Tanaka');
    await page.getByRole('link', { name: 'Team' }).click();
    await expect(nameField).toBeHidden();
    await page.goBack();
    await expect(nameField).toHaveValue('Ms Tanaka');
  });

  await test.step('a dialog’s text survives the browser’s Back button', async () => {
    await page.goForward();
    await clickButton(page, 'Add agent');
    await contactField.fill('anne@example.com');
    await page.goBack();
    await expect(contactField).toBeHidden();
    await page.goForward();
    await clickButton(page, 'Add agent');
    await expect(contactField).toHaveValue('anne@example.com');
  });

  await test.step('Escape asks before it closes an edited dialog', async () => {
    await page.keyboard.press('Escape');
    await clickButton(page, 'Keep editing');
    await expect(contactField).toHaveValue('anne@example.com');
  });

  await test.step('discarded text stays discarded', async () => {
    await page.keyboard.press('Escape');
    await clickButton(page, 'Discard');
    await clickButton(page, 'Add agent');
    await expect(contactField).toHaveValue('');
  });

  await test.step('a reload asks while the booking is unsaved', async () => {
    const dialogEvent = page.waitForEvent('dialog');
    await page.evaluate('setTimeout(() => location.reload())');
    const dialog = await dialogEvent;
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
  });
});
