import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { createAcceptedDocument, getDateInDays } from '../../support/documents.ts';
import { about, north, pickup, requestRide, rideUntil } from '../../support/rides.ts';
import { setDevicePosition, test } from '../harness/test.ts';
import { createDriver, createRider, longJourney, postNotice } from './audit-data.ts';
import { auditDialog, auditWhenVisible, clickButton, openTab } from './audit-steps.ts';

test('the screens of a dispatched trip are accessible', async ({ world, openApp }) => {
  const rider = await createRider(world, { wantsBoardingCode: true });
  const position = north(pickup, 120);
  const driver = await createDriver(world, { at: position });
  const { trip } = await rideUntil(world, 'accepted', { rider, driver, ...longJourney });
  const page = await openApp(driver, { position });
  await auditWhenVisible(page, 'In pick-up range', 'driver-to-pickup');
  await auditDialog(page, 'Emergency (SOS)', 'driver-emergency');
  await clickButton(page, 'More actions');
  await auditWhenVisible(page, 'Call dispatch', 'driver-trip-menu');
  await auditDialog(page, 'Cancel trip', 'driver-cancel');

  await clickButton(page, 'Arrived at pick-up');
  await auditWhenVisible(page, 'Start trip', 'driver-at-pickup');
  await clickButton(page, 'Start trip');
  await auditWhenVisible(page, 'Check code and start', 'driver-boarding-code');
  const { boarding } = await rider.call(tripRoutes.get, about(trip));
  await page.getByRole('textbox', { name: 'Boarding code' }).fill(boarding.code);
  await clickButton(page, 'Check code and start');
  await setDevicePosition(page, north(pickup, 160));
  await auditWhenVisible(page, 'Running fare', 'driver-in-progress');
  await clickButton(page, 'End trip');
  await auditWhenVisible(page, 'Collect from the rider', 'driver-collect');

  await requestRide(rider, longJourney);
  await auditWhenVisible(page, 'New request', 'driver-request');
});

test('the home and street hail screens are accessible', async ({ world, openApp }) => {
  await postNotice(world, await world.agent());
  const page = await openApp(await createDriver(world), { position: pickup });
  await auditWhenVisible(page, 'Waiting for requests', 'driver-home');
  await clickButton(page, 'Break');
  await auditWhenVisible(page, 'On break', 'driver-break');

  await clickButton(page, 'Street hail');
  await auditWhenVisible(page, 'Start meter', 'driver-hail');
  await page.getByRole('textbox').fill('Creekside Gondola');
  await clickButton(page, /^Creekside Gondola/);
  await auditWhenVisible(page, 'Estimate, with GST', 'driver-hail-estimate');
  await clickButton(page, 'Start meter');
  await clickButton(page, 'More actions');
  await auditDialog(page, 'Void street hail', 'driver-hail-void');
  await clickButton(page, 'End trip');
  await auditWhenVisible(page, 'Collect from the rider', 'driver-hail-collect');
});

test('the trip, statement and document screens are accessible', async ({ world, openApp }) => {
  const driver = await createDriver(world);
  await rideUntil(world, 'completed', { rider: await createRider(world), driver, ...longJourney });
  await createAcceptedDocument(world, driver, { expiresOn: getDateInDays(world, 20) });
  const page = await openApp(driver, { position: longJourney.dropoff });

  await openTab(page, 'Trips');
  await auditWhenVisible(page, longJourney.dropoff.label, 'driver-trips');
  await clickButton(page, /Nicklaus North/);
  await auditWhenVisible(page, 'Base fare', 'driver-past-trip');
  await clickButton(page, 'Back');
  await clickButton(page, 'Statement');
  await auditWhenVisible(page, 'By day', 'driver-statement');
  await clickButton(page, 'Back');

  await openTab(page, 'Account');
  await auditWhenVisible(page, 'Your documents', 'driver-account');
  await clickButton(page, /^Your documents/);
  await auditWhenVisible(page, 'Only you and dispatch', 'driver-documents');
  await clickButton(page, /^Driver’s licence/);
  await auditWhenVisible(page, 'Choose a file', 'driver-document');
});

test('an unverified driver’s home screen is accessible', async ({ world, openApp }) => {
  const page = await openApp(await world.driver({ cab: { verification: 'pending' } }));

  await auditWhenVisible(page, 'Waiting for verification', 'driver-unverified');
});

test('a disconnected driver’s home screen says so, and is accessible', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await createDriver(world), { position: pickup, hasOwnContext: true });
  await page.getByText('Waiting for requests').waitFor();
  await page.routeWebSocket(/\/v1\//, (socket) => socket.close());
  await page.clock.install({ time: world.clock.now() });
  await page.reload();
  await page.getByText('Waiting for requests').waitFor();

  await page.clock.fastForward(30_000);

  await auditWhenVisible(page, 'Waiting for a connection', 'driver-disconnected');
});
