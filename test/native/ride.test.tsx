import { act, screen, waitFor } from '@testing-library/react-native';
import { tray } from 'expo-notifications';
import { createPhone, fillField, pressControl } from './phone.tsx';

const FAIRMONT = { lat: 50.1167, lng: -122.9468 };
const RIDER_EMAIL = 'alex@example.com';
let world, rider, driver;

beforeAll(async () => {
  world = await globalThis.startWorld();
  driver = createPhone({ namespace: 'driver', serverUrl: world.url, position: FAIRMONT });
  rider = createPhone({ namespace: 'rider', serverUrl: world.url, position: FAIRMONT });
});

afterAll(async () => {
  await Promise.all([rider.stopServices(), driver.stopServices()]);
  await world.stop();
});

async function signIn(email) {
  await fillField('E-mail or phone', email);
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  await fillField('Code', world.providers.mailbox.to(email).at(-1).text.match(/\d{6}/)[0]);
}

test('a new rider books, a driver takes them there, and the receipt is in their history', async () => {
  const { email, plate } = await world.driver();
  driver.openApp();
  await signIn(email);
  await pressControl('Online', 'switch');
  await screen.findByText('Waiting for requests');

  rider.openApp();
  await signIn(RIDER_EMAIL);
  await fillField('Name', 'Alex Morgan');
  await pressControl('Continue');
  await rider.waitForScreen('/ride');
  await pressControl('Where to?');
  await fillField('Destination', 'creekside gond');
  await pressControl(/^Creekside Gondola/);
  await pressControl('Request ride');
  await screen.findByText('Finding your driver');

  driver.openApp();
  await pressControl('Accept');
  expect(driver.chime.ring).toHaveBeenCalled();
  await pressControl('Arrived at pick-up');
  await screen.findByText('Start trip');

  rider.openApp();
  await screen.findByText('Your cab has arrived');
  expect(screen.getByLabelText(`Plate ${plate}`)).toBeOnTheScreen();
  await waitFor(() => expect(tray.showing.at(-1).request.content.title).toMatch(/arrived/));

  driver.openApp();
  await pressControl('Start trip');
  await screen.findByText('End trip');
  await act(() => driver.sync.outbox.flush());
  await pressControl('End trip');
  await screen.findByText('Collect from the rider');
  await act(() => driver.sync.outbox.flush());
  const { totalCents } = await world.db.selectFrom('receipts').selectAll().executeTakeFirst();
  const total = `$${(totalCents / 100).toFixed(2)}`;
  await screen.findAllByText(total);
  await pressControl('Done');
  await screen.findByText('Waiting for requests');

  rider.openApp();
  await rider.waitForScreen('/ride');
  await pressControl('History', 'tab');
  await rider.waitForScreen('/history');
  await pressControl(/Creekside Gondola/);
  await screen.findByText('Base fare');
  expect(screen.getByText(total)).toBeOnTheScreen();
  expect(screen.getByText('Paid to driver')).toBeOnTheScreen();
  await pressControl('5 stars', 'radio');
  await screen.findByText('Thanks for your rating');
  await act(() => rider.sync.outbox.flush());
  expect(await world.db.selectFrom('trips').select(['status', 'rating']).execute()).toEqual([
    { status: 'completed', rating: 5 },
  ]);
});
