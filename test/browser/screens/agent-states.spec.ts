import { randomUUID } from 'node:crypto';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { createBooking, getTimeAfter, guest } from '../../support/bookings.ts';
import { rideUntil } from '../../support/rides.ts';
import { openThread, sendMessage } from '../../support/threads.ts';
import { expect, test } from '../harness/test.ts';
import { auditWhenVisible, clickButton } from './audit-steps.ts';

test('the console explains a missing page, a failed read and a lost connection', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/ERR_INTERNET_DISCONNECTED|WebSocket/);
  const page = await openApp(await world.agent(), { hasOwnContext: true });
  await page.clock.install();
  await page.goto(`/agent/trips/${randomUUID()}`);
  await auditWhenVisible(page, 'Not found', 'agent-not-found');

  await page.getByRole('link', { name: 'Notices' }).click();
  const noticeField = page.getByRole('textbox', { name: 'Notice' });
  await noticeField.fill('Highway 99 is closed');
  await page.context().setOffline(true);
  await page.clock.runFor(35_000);
  await clickButton(page, 'Post notice');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(noticeField).toHaveValue('Highway 99 is closed');
  await auditWhenVisible(page, 'new alerts can’t reach you', 'agent-offline');

  await page.getByRole('link', { name: 'Drivers' }).click();
  await auditWhenVisible(page, 'Try again', 'agent-failed');
});

test('a missing booking’s page leads back to the list', async ({ world, openApp }) => {
  const page = await openApp(await world.agent(), { path: `/agent/bookings/${randomUUID()}` });
  await expect(page.getByText('go back and choose from the list')).toBeVisible();

  await clickButton(page, 'Back');

  await expect(page.getByText('No bookings to show')).toBeVisible();
});

test('a failed refresh is reported and retried', async ({ world, openApp, consoleMonitor }) => {
  consoleMonitor.allowMessage(/ERR_FAILED/);
  const agent = await world.agent();
  const page = await openApp(agent, { path: '/agent/bookings', hasOwnContext: true });
  await expect(page.getByText('No bookings to show')).toBeVisible();
  await page.clock.install();
  await page.route('**/v1/bookings*', (route) => route.abort());
  await createBooking(world, agent, { guest });
  await expect(page.getByText('This page may be out of date')).toBeVisible();

  await page.unrouteAll();
  await page.clock.runFor(5000);

  await expect(page.getByRole('row', { name: guest.name })).toBeVisible();
  await expect(page.getByText('This page may be out of date')).toBeHidden();
});

test('the board’s selection follows a renewed search', async ({ world, openApp }) => {
  const agent = await world.agent();
  await createBooking(world, agent, { guest, pickupAt: getTimeAfter(world, 0) });
  const page = await openApp(agent);
  await page.getByRole('row', { name: guest.name }).click();
  const selectionLabel = page.getByText(/^Trip \d+$/);
  const firstTripNumber = Number((await selectionLabel.textContent()).replace('Trip ', ''));

  await world.advance(SEARCH_SECONDS);

  await expect(selectionLabel).toHaveText(`Trip ${firstTripNumber + 1}`);
});

test('Back returns from a trip to its conversation', async ({ world, openApp }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  await openThread(rider, { tripId: trip.id, text: 'I left my poles' });
  const page = await openApp(await world.agent(), { path: '/agent/support' });
  await page.getByText('I left my poles').click();
  await clickButton(page, 'Open trip');

  await clickButton(page, 'Back');

  await expect(page.getByRole('log')).toContainText('I left my poles');
});

test('a follow-up in an unanswered conversation chimes', async ({ world, openApp }) => {
  const rider = await world.rider();
  const thread = await openThread(rider);
  const page = await openApp(await world.agent());
  await expect(page.getByRole('link', { name: 'Support, 1 waiting' })).toBeVisible();
  let soundCount = 0;
  await page.exposeFunction('recordSound', () => soundCount++);
  await page.evaluate('HTMLMediaElement.prototype.play = () => recordSound(); undefined');

  await sendMessage(rider, thread, 'They are orange');

  await expect.poll(() => soundCount).toBe(1);
});

test('the Tab key follows the order of a filtered list', async ({ world, openApp }) => {
  const page = await openApp(await world.agent());
  await page.getByRole('link', { name: 'Places' }).click();
  await expect(page.getByRole('row', { name: 'Abbotsford Airport (YXX)' })).toBeVisible();
  await page.keyboard.type('/lodge');
  await expect(page.getByRole('row', { name: 'Abbotsford Airport (YXX)' })).toBeHidden();

  await page.getByRole('row', { name: 'Alpenglow Lodge' }).press('Tab');

  await expect(page.getByRole('row', { name: 'Carleton Lodge' })).toBeFocused();
});
