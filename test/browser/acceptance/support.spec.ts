import { rideUntil } from '../../support/rides.ts';
import { openThread, sendMessage } from '../../support/threads.ts';
import { expect, test } from '../harness/test.ts';

test('Check 12: Support', async ({ world, openApp }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  const agentPage = await openApp(await world.agent(), { path: '/agent/support' });
  const riderPage = await openApp(rider, { path: `/trips/${trip.id}?from=history` });

  await riderPage.getByRole('button', { name: 'I left something in the cab' }).click();
  await riderPage.getByRole('textbox', { name: 'Message' }).fill('My goggles are on the seat');
  await riderPage.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(riderPage.getByRole('log')).toContainText('My goggles are on the seat');
  await expect(riderPage.getByText('typically replies in 15 min')).toBeVisible();

  await agentPage.getByRole('button', { name: /My goggles are on the seat/ }).click();
  await expect(agentPage.getByRole('region', { name: 'Linked trip' })).toContainText(
    `Trip ${trip.number}`,
  );
  await agentPage.getByRole('textbox', { name: 'Reply' }).fill('We have them at the office');
  await agentPage.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(riderPage.getByRole('log')).toContainText('We have them at the office');
});

test('a reply raises an alert only while its thread is not open', async ({ world, openApp }) => {
  const rider = await world.rider();
  const agent = await world.agent();
  const thread = await openThread(rider);
  const page = await openApp(rider, { path: `/support/${thread.id}` });
  const alert = page.getByText('Support replied');
  await expect(page.getByRole('log')).toBeVisible();

  await sendMessage(agent, thread, 'We are looking for them');
  await expect(page.getByRole('log')).toContainText('We are looking for them');
  expect(await alert.count()).toBe(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'New conversation' })).toBeVisible();
  await sendMessage(agent, thread, 'We have them at the office');
  await expect(alert).toBeVisible();
});

test('a thread and a message written offline wait, then arrive in order', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/ERR_INTERNET_DISCONNECTED/);
  const page = await openApp(await world.rider(), { path: '/support', hasOwnContext: true });
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'New conversation' }).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  for (const text of ['Flat tire at Brandywine', 'I have a spare']) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(page.getByRole('log')).toContainText(text);
  }
  const waitingLabels = page.getByRole('log').getByText('Waiting to send');
  await expect(waitingLabels).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(waitingLabels).toHaveCount(0);
  await expect(page.getByRole('log')).toContainText(/Flat tire at Brandywine.*I have a spare/);
});
