import { readFile } from 'node:fs/promises';
import { DAY } from '@resort-taxi/domain/time.ts';
import { cards, rideUntil } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test('a rider adds a card, changes the default and removes a card', async ({ world, openApp }) => {
  const page = await openApp(await world.rider({ card: cards.good }), { path: '/account' });
  await page.getByRole('button', { name: 'Cards' }).click();
  await page.getByRole('button', { name: 'Add a card' }).click();
  await page.getByRole('textbox', { name: 'Card number' }).fill(cards.challenged);
  await page.getByRole('button', { name: 'Save card' }).click();
  await expect(page.getByRole('button', { name: /3155.*Default/ })).toBeVisible();

  await page.getByRole('button', { name: /4242/ }).click();
  await page.getByRole('button', { name: 'Make default' }).click();
  await expect(page.getByRole('button', { name: /4242.*Default/ })).toBeVisible();
  await saveScreenshot(page, 'cards');

  await page.getByRole('button', { name: /3155/ }).click();
  await page.getByRole('button', { name: 'Remove card' }).click();
  await expect(page.getByRole('listitem')).toHaveText([/4242/]);
});

test('a rider confirms a phone number with the texted code', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { path: '/account' });
  await page.getByRole('button', { name: 'Add your phone number' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('6049380122');
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeFocused();

  const [sms] = world.providers.mailbox.to('+16049380122');
  await codeField.fill(sms.text.match(/\d{6}/)[0]);

  await expect(page.getByRole('button', { name: '604-938-0122' })).toBeVisible();
});

test('a rider downloads their data, then has it deleted', async ({ world, openApp }) => {
  const { rider, trip } = await rideUntil(world, 'completed', { card: cards.good });
  const page = await openApp(rider, { path: '/account' });
  const agentPage = await openApp(await world.agent(), { path: '/agent/deletions' });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account.email).toBe(rider.email);

  async function requestDeletion() {
    await page.getByRole('button', { name: 'Request data deletion' }).click();
    await saveScreenshot(page, 'deletion-dialog');
    await page.getByRole('button', { name: 'Delete in 7 days' }).click();
    await expect(agentPage.getByText(rider.email)).toBeVisible();
  }
  await requestDeletion();
  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await expect(agentPage.getByText('No pending deletions')).toBeVisible();
  await requestDeletion();
  await expect(page.getByRole('alert').getByText('will be deleted on').first()).toBeVisible();
  await saveScreenshot(page, 'deletion-pending');
  await saveScreenshot(agentPage, 'agent-deletions');

  await world.advance(7 * DAY);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await agentPage.goto(`/agent/trips/${trip.id}`);
  await expect(agentPage.getByText('were erased at their request')).toBeVisible();
  await expect(agentPage.getByText('$20.48').first()).toBeVisible();
  await expect(agentPage.getByText(rider.name)).toHaveCount(0);
  await saveScreenshot(agentPage, 'agent-erased-trip');
});
