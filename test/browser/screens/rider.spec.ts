import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { cancelWithFee, endRide, issueCreditNote } from '../../support/billing.ts';
import {
  acceptCurrentOffer,
  advanceToMinutesBefore,
  createBooking,
} from '../../support/bookings.ts';
import { about, cards, north, pickup, requestRide, rideUntil } from '../../support/rides.ts';
import { openThread, sendMessage } from '../../support/threads.ts';
import { expect, test } from '../harness/test.ts';
import { createDriver, createRider, longJourney, postNotice } from './audit-data.ts';
import { auditDialog, auditWhenVisible, clickButton, openTab } from './audit-steps.ts';

test('the signed-out screens and a new rider’s empty lists are accessible', async ({ openApp }) => {
  const page = await openApp(null, { path: '/no-such-page' });
  await auditWhenVisible(page, 'Page not found', 'not-found');
  await clickButton(page, 'Go to the start');
  await auditWhenVisible(page, 'Send code', 'sign-in');

  await page.getByRole('textbox').fill('marie-christine.beauchamp-villeneuve@example.com');
  await clickButton(page, 'Send code');
  const codeText = page.getByRole('status').getByText(/^\d{6}$/);
  const code = await codeText.innerText();
  await auditWhenVisible(page, 'Enter your code', 'sign-in-code');
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('radio', { name: /^Rider/ }).click();
  await auditWhenVisible(page, 'Welcome', 'welcome');
  await page.getByRole('textbox', { name: 'Name' }).fill('Marie-Christine Beauchamp-Villeneuve');
  await clickButton(page, 'Continue');

  await clickButton(page, 'Reservations');
  await auditWhenVisible(page, 'No reservations', 'rider-reservations-empty');
  await clickButton(page, 'Back');
  await openTab(page, 'History');
  await auditWhenVisible(page, 'No rides yet', 'rider-history-empty');
  await openTab(page, 'Support');
  await auditWhenVisible(page, 'No conversations yet', 'support-empty');
});

test('the booking screens are accessible', async ({ world, openApp }) => {
  const rider = await createRider(world);
  const driver = await createDriver(world);
  await rideUntil(world, 'completed', { rider, driver, ...longJourney });
  await postNotice(world, await world.agent());
  const page = await openApp(rider, { position: north(pickup, 1500) });
  await auditWhenVisible(page, 'Recent places', 'rider-home');

  await clickButton(page, 'Where to?');
  await auditWhenVisible(page, 'Plan your ride', 'rider-search');
  await clickButton(page, 'Pin on map');
  await auditWhenVisible(page, 'Pin your destination', 'rider-pin');
  await clickButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Destination' }).fill('Creekside');
  await auditWhenVisible(page, 'Creekside Gondola', 'rider-search-results');
  await clickButton(page, /^Creekside Gondola/);
  await auditWhenVisible(page, /^The most you/, 'rider-booking');

  await auditDialog(page, '1 rider', 'rider-needs');
  await clickButton(page, /Card ending 4242/);
  await auditWhenVisible(page, 'Add a card', 'rider-payment');
  await clickButton(page, 'Add a card');
  await auditWhenVisible(page, 'Card number', 'rider-add-card');
  await page.getByRole('textbox', { name: 'Card number' }).fill(cards.declined);
  await clickButton(page, 'Save card');
  await clickButton(page, 'Request ride');
  await auditWhenVisible(page, 'Card declined', 'rider-card-declined');

  await clickButton(page, 'Now');
  await page.getByRole('radio', { name: 'Be there by' }).click();
  await auditWhenVisible(page, 'For a flight', 'rider-schedule');
});

test('the screens of a search for a cab are accessible', async ({ world, openApp }) => {
  const rider = await createRider(world);
  await createDriver(world, { at: undefined });
  await requestRide(rider, { ...longJourney, paymentMethod: 'card' });
  const page = await openApp(rider);
  await auditWhenVisible(page, 'Finding your driver', 'rider-searching');

  await world.advance(SEARCH_SECONDS);
  await auditWhenVisible(page, 'Retry', 'rider-no-driver');
  await clickButton(page, /Keep my place|Join the waiting list/);
  await auditWhenVisible(page, 'On the waiting list', 'rider-waiting-list');
});

test('the screens of a live trip are accessible', async ({ world, openApp }) => {
  const rider = await createRider(world, { wantsBoardingCode: true });
  const driver = await createDriver(world, { at: north(pickup, 1500), phone: '+16045550102' });
  const trip = await requestRide(rider, { ...longJourney, paymentMethod: 'card' });
  await world.advance();
  await driver.call(dispatchRoutes.accept, about(trip));
  const page = await openApp(rider, { position: pickup });
  await auditWhenVisible(page, 'Boarding code', 'rider-trip-accepted');
  await auditDialog(page, 'Emergency (SOS)', 'rider-emergency');
  await auditDialog(page, 'Call driver', 'rider-phone-number');
  await auditDialog(page, 'Cancel ride', 'rider-cancel');
  await auditDialog(page, 'Change pick-up or destination', 'rider-change-stop');

  const { boarding } = await rider.call(tripRoutes.get, about(trip));
  await world.advance(120);
  await driver.moveTo(pickup);
  await driver.call(tripRoutes.arrive, about(trip));
  await auditWhenVisible(page, 'Your cab has arrived', 'rider-trip-arrived');
  const startInput = about(trip, { boardingCode: boarding.code });
  const startedTrip = await driver.call(tripRoutes.start, startInput);
  await auditWhenVisible(page, /^Destination: /, 'rider-trip-in-progress');

  await clickButton(page, 'Change destination');
  await page.getByLabel('New destination').fill('Creekside Gondola');
  await auditWhenVisible(page, 'Creekside Gondola', 'rider-new-destination');
  await clickButton(page, /^Creekside Gondola/);
  await auditWhenVisible(page, 'The fare cap no longer applies', 'rider-new-destination-price');
  await clickButton(page, 'Confirm new destination');
  await page.getByText('Destination: Creekside Gondola').waitFor();

  await endRide(world, { driver, trip: startedTrip }, 120);
  await page.getByRole('radio', { name: '4 stars' }).waitFor();
  await auditWhenVisible(page, 'Add a tip', 'rider-receipt');
  await auditDialog(page, /Add a tip/, 'rider-tip');
  await auditDialog(page, 'E-mail receipt', 'rider-email-receipt');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await auditDialog(page, 'Add a comment', 'rider-rating-comment');
});

test('the screens of a reservation and its shared link are accessible', async ({
  world,
  openApp,
}) => {
  const rider = await createRider(world);
  const cabPosition = north(pickup, 2000);
  const driver = await createDriver(world, { at: cabPosition });
  const booking = await createBooking(world, rider, { ...longJourney, paymentMethod: 'card' });
  const page = await openApp(rider, { position: pickup });
  await auditWhenVisible(page, longJourney.dropoff.label, 'rider-home-reservation');
  await clickButton(page, 'Reservations');
  await auditWhenVisible(page, 'All times are', 'rider-reservations');
  await clickButton(page, /Nicklaus North/);
  await auditWhenVisible(page, 'Change reservation', 'rider-reservation');
  await auditDialog(page, 'Cancel reservation', 'rider-reservation-cancel');
  await clickButton(page, 'Change reservation');
  await auditWhenVisible(page, /^The most you/, 'rider-reservation-edit');
  await clickButton(page, 'Back');

  await advanceToMinutesBefore(world, booking, 26, [[driver, cabPosition]]);
  await acceptCurrentOffer(driver);
  await clickButton(page, 'Track your ride');
  await auditWhenVisible(page, 'Reserved for', 'rider-trip-reserved');

  await clickButton(page, 'Share');
  await auditWhenVisible(page, /\/share\//, 'rider-share');
  await page.goto(await page.getByText(/\/share\//).innerText());
  await auditWhenVisible(page, driver.plate, 'shared-trip');
});

test('the history, support and account screens are accessible', async ({ world, openApp }) => {
  const rider = await createRider(world, { card: cards.failsAtCapture });
  const agent = await world.agent();
  const ride = { rider, driver: await createDriver(world), ...longJourney };
  await cancelWithFee(world, { ...ride, paymentMethod: 'card' });
  await ride.driver.moveTo(pickup);
  const { trip } = await rideUntil(world, 'completed', ride);
  await issueCreditNote(agent, trip, 500);
  const thread = await openThread(rider, { tripId: trip.id });
  await sendMessage(agent, thread, 'We have them at the office, which is open until midnight.');
  const page = await openApp(rider);

  await openTab(page, 'History');
  await auditWhenVisible(page, '$20.48', 'rider-history');
  await clickButton(page, /\$20\.48/);
  await auditWhenVisible(page, 'Credit note 1', 'rider-receipt-credited');
  await clickButton(page, 'Back');
  await clickButton(page, /\$5\.25/);
  await auditWhenVisible(page, 'Pay by card', 'rider-receipt-unpaid');
  await auditDialog(page, 'Pay by card', 'rider-pay-balance');
  await clickButton(page, 'Back');

  await openTab(page, 'Support');
  await auditWhenVisible(page, 'Lost item', 'support-threads');
  await clickButton(page, /Lost item/);
  await auditWhenVisible(page, 'I left my goggles', 'support-thread');
  await clickButton(page, 'Back');
  await clickButton(page, 'New conversation');
  await auditWhenVisible(page, 'What is it about?', 'support-new');
  await auditDialog(page, /Link a trip/, 'support-link-trip');
  await clickButton(page, 'Back');

  await openTab(page, 'Account');
  await auditWhenVisible(page, 'Language', 'rider-account');
  await auditDialog(page, /^Request data deletion/, 'account-deletion');
  await clickButton(page, /^Cards/);
  await auditWhenVisible(page, 'Default', 'rider-cards');
  await auditDialog(page, /0119/, 'rider-card');
  await clickButton(page, 'Back');
  await clickButton(page, /^Rates/);
  await auditWhenVisible(page, 'Typical fares', 'rider-rates');
  await clickButton(page, 'Back');
  await clickButton(page, /^Saved places/);
  await auditWhenVisible(page, 'No saved places yet', 'rider-saved-places');
  await clickButton(page, 'Save a place');
  await auditWhenVisible(page, 'Pin on map', 'rider-saved-place');
});

test('Cards does not say that cards are off while the settings load', async ({
  world,
  openApp,
}) => {
  const rider = await createRider(world);
  const page = await openApp(null, { path: '/cards', hasOwnContext: true });
  await page.route('**/v1/config', () => {});
  await page.reload();

  await page.evaluate((contact) => globalThis.remote.signIn(contact), rider.email);

  await expect(page.getByText('Card ending 4242')).toBeVisible();
  await expect(page.getByText('Card payments are not offered')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Add a card' })).toBeHidden();
});
