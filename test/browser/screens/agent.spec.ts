import { randomUUID } from 'node:crypto';
import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { createImage, uploadDocument } from '../../support/documents.ts';
import { pickup } from '../../support/rides.ts';
import { openThread, sendMessage } from '../../support/threads.ts';
import { test } from '../harness/test.ts';
import { seedLiveBoard, seedPastTrips, seedReservations } from './agent-data.ts';
import { postNotice } from './audit-data.ts';
import { auditDialog, auditWhenVisible, clickButton } from './audit-steps.ts';

const openSection = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name }).click();
const clickRow = (page, name) => page.getByRole('row', { name }).first().click();
const clickRadio = (page, name) => page.getByRole('radio', { name }).click();

async function chooseCsv(page, content) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await clickButton(page, /^Choose/);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'chalets.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('the live board and open trips pass the audit', async ({ world, openApp }) => {
  const agent = await world.agent();
  const page = await openApp(agent);
  await auditWhenVisible(page, 'No open trips', 'agent-board-empty');

  const { waitingRider, reportPositions } = await seedLiveBoard(world, agent);
  await clickRow(page, 'Marie-Christine');
  await reportPositions();
  await auditWhenVisible(page, 'Reserved', 'agent-board');
  await reportPositions();
  await auditDialog(page, 'Replace cab', 'agent-replace-cab');
  await auditDialog(page, 'Cancel trip', 'agent-cancel-trip');

  await clickButton(page, 'Open trip');
  await auditWhenVisible(page, 'Timeline', 'agent-open-trip');
  await auditDialog(page, 'Change destination', 'agent-change-destination');
  await auditDialog(page, 'Tracking link', 'agent-tracking-link');

  await waitingRider.call(safetyRoutes.raiseEmergency, {
    body: { id: randomUUID(), position: pickup },
  });
  await page.goBack();
  await auditWhenVisible(page, 'Take it', 'agent-emergency');
  await clickButton(page, 'Take it');
  await auditDialog(page, /^Clear: Emergency.*taken/, 'agent-clear-item');

  await clickRow(page, 'Jordan Park');
  await clickButton(page, 'Open trip');
  await auditDialog(page, 'Complete trip', 'agent-complete-trip');
});

test('bookings, past trips and support pass the audit', async ({ world, openApp }) => {
  const manager = await world.agent();
  const { rider, driver, cardTrip } = await seedPastTrips(world, manager);
  await seedReservations(world, { manager, rider, driver });
  const thread = await openThread(rider, { tripId: cardTrip.id });
  await sendMessage(manager, thread, 'The driver has them and will leave them at your hotel.');
  await openThread(driver, { category: 'safety', text: 'Black ice on Lorimer Road' });
  const page = await openApp(manager);

  await openSection(page, 'Bookings');
  await auditWhenVisible(page, 'Far pick-up', 'agent-bookings');
  await auditDialog(page, 'Snow margin', 'agent-snow-margin');
  await clickRow(page, 'Ms Tanaka');
  await auditWhenVisible(page, 'Any cab that fits', 'agent-booking');
  await clickButton(page, 'Change');
  await auditWhenVisible(page, 'Save changes', 'agent-booking-edit');
  await openSection(page, 'Bookings');
  await clickButton(page, 'New booking');
  await page.getByLabel('Phone number').fill('604 938 0111');
  await page.getByRole('combobox', { name: 'Destination' }).fill('creek');
  await auditWhenVisible(page, 'Open bookings for this number', 'agent-booking-new');

  await openSection(page, 'Trips');
  await auditWhenVisible(page, 'Cancelled', 'agent-trips');
  await clickRow(page, 'Marie-Christine');
  await auditWhenVisible(page, 'Credit note 1', 'agent-past-trip');
  await auditDialog(page, 'Refund', 'agent-refund');
  await clickButton(page, 'Refund tip');
  await auditWhenVisible(page, 'comes off the driver’s statement', 'agent-tip-refund');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Meant 2.00');
  await page.keyboard.press('Enter');
  await auditWhenVisible(page, 'Tip refunded', 'agent-tip-refunded');
  await page.goBack();
  await clickRow(page, /Completed.*Alex Morgan/);
  await auditDialog(page, 'Mark as paid back', 'agent-manual-refund');
  await page.goBack();
  await clickRow(page, 'Cancelled');
  await auditDialog(page, 'Mark as paid', 'agent-manual-payment');

  await openSection(page, 'Support');
  await auditWhenVisible(page, 'Black ice', 'agent-inbox');
  await page.getByText('The driver has them').click();
  await auditWhenVisible(page, 'Paid by card', 'agent-thread');
});

test('drivers, notices, places and deletions pass the audit', async ({ world, openApp }) => {
  const manager = await world.agent();
  const { rider } = await seedPastTrips(world, manager);
  const applicant = await world.driver({ name: 'Noah Fraser', cab: { verification: 'pending' } });
  await uploadDocument(world, applicant, { file: await createImage().png().toBuffer() });
  await uploadDocument(world, applicant, { kind: 'insurance' });
  await postNotice(world, manager);
  await rider.call(privacyRoutes.requestDeletion);
  const page = await openApp(manager);

  await openSection(page, 'Drivers');
  await auditWhenVisible(page, 'Noah Fraser', 'agent-drivers');
  await auditDialog(page, 'Add driver', 'agent-add-driver');
  await clickRow(page, 'Noah Fraser');
  await auditWhenVisible(page, 'Record check', 'agent-driver');
  await auditDialog(page, 'Verify', 'agent-verify-driver');
  await auditDialog(page, 'Accept: Insurance', 'agent-accept-document');

  await openSection(page, 'Notices');
  await auditWhenVisible(page, 'Brandywine', 'agent-notices');

  await openSection(page, 'Places');
  await page.getByLabel('Search places').fill('lodge');
  await auditWhenVisible(page, 'Lodging', 'agent-places');
  await clickRow(page, 'Lodging');
  await auditWhenVisible(page, 'Other names', 'agent-place');
  await openSection(page, 'Places');
  await clickButton(page, 'Import CSV');
  await chooseCsv(page, 'Name;Latitude;Longitude\nZephyr Chalet;-122,99;50,09');
  await auditWhenVisible(page, 'look swapped', 'agent-import-errors');
  await chooseCsv(page, 'Name;Latitude;Longitude;Owner\nZephyr Chalet;50,09;-122,99;Olsen');
  await auditWhenVisible(page, 'Import 1 place', 'agent-import-preview');

  await openSection(page, 'Deletions');
  await auditWhenVisible(page, 'Marie-Christine', 'agent-deletions');
  await auditDialog(page, 'Erase a guest', 'agent-erase-guest');
});

test('reports, settings and the team pass the audit', async ({ world, openApp }) => {
  const manager = await world.agent();
  await world.agent({ name: 'Anne-Sophie Létourneau-MacAllister', isManager: false });
  await seedPastTrips(world, manager);
  const page = await openApp(manager);

  await openSection(page, 'Reports');
  await clickRadio(page, 'Last 7 days');
  await auditWhenVisible(page, 'How it was paid', 'agent-report-revenue');
  for (const [reportName, expectedText, screenName] of [
    ['Receipts', 'owing', 'agent-report-receipts'],
    ['Credit notes', 'Long detour', 'agent-report-credit-notes'],
    ['Waits', 'Longest wait', 'agent-report-waits'],
    ['Unserved requests', 'We cancelled', 'agent-report-unserved'],
    ['Trip log', 'Ordered by', 'agent-report-trip-log'],
    ['Shift log', 'Harjinderpal', 'agent-report-shift-log'],
    ['Driver statements', 'Card, net', 'agent-report-drivers'],
  ]) {
    await clickRadio(page, reportName);
    await auditWhenVisible(page, expectedText, screenName);
  }

  await openSection(page, 'Settings');
  await page.getByLabel('Per kilometre').fill('2.50');
  await auditWhenVisible(page, 'Change tariff', 'agent-settings');
  await auditDialog(page, 'Change tariff', 'agent-change-tariff');

  await openSection(page, 'Team');
  await auditWhenVisible(page, 'Anne-Sophie', 'agent-team');
  await auditDialog(page, 'Add agent', 'agent-add-agent');
  await clickRadio(page, 'Record of changes');
  await auditWhenVisible(page, 'Issued a credit note', 'agent-audit-log');

  await openSection(page, 'account');
  await auditWhenVisible(page, 'Keyboard shortcuts', 'agent-account');
});
