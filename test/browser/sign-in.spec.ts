import { expect, saveScreenshot, test } from './harness/test.ts';

async function submitContact(page, contact) {
  await page.getByRole('textbox', { name: 'E-mail or phone' }).fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
}

function readDisplayedCode(page) {
  return page
    .getByRole('status')
    .getByText(/^\d{6}$/)
    .innerText();
}

async function signIn(page, contact) {
  await submitContact(page, contact);
  const code = await readDisplayedCode(page);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

test('a new user signs in by phone, gives a name and becomes a rider', async ({ openApp }) => {
  const page = await openApp(null);

  await signIn(page, '(604) 555-0142');
  await page.getByRole('radio', { name: /^Rider/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Jo Tremblay');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
});

test('a driver signs in by e-mail and lands on Driver home', async ({ world, openApp }) => {
  const driver = await world.driver();
  const page = await openApp(null);

  await signIn(page, driver.email);

  await expect(page.getByRole('switch', { name: 'Online' })).toBeVisible();
});

test('a wrong code shows an error', async ({ openApp }) => {
  const page = await openApp(null);
  await submitContact(page, 'jo@example.com');
  const code = await readDisplayedCode(page);

  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await saveScreenshot(page, 'wrong-code');
});

test('an unreachable server shows an error', async ({ openApp, consoleMonitor }) => {
  consoleMonitor.allowMessage(/ERR_FAILED/);
  const page = await openApp(null);
  await page.route('**/v1/**', (route) => route.abort());

  await submitContact(page, 'jo@example.com');

  await expect(page.getByText("Can't sign in, try again")).toBeVisible();
});

test('signing out returns to the sign-in screen', async ({ world, openApp }) => {
  const page = await openApp(await world.rider());

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
