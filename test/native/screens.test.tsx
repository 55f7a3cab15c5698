import { homes } from '@resort-taxi/app/navigation/access.ts';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { createBooking } from '../support/bookings.ts';
import { cards, pickup, rideUntil } from '../support/rides.ts';
import { openThread } from '../support/threads.ts';
import { createPhone, listStringsOutsideText, pressControl } from './phone.tsx';

const FAILURE_TEXT = /Something went wrong|Page not found|That didn’t load/;

/** `:name` stands for the id of `records[name]`. */
const pathsByRole = {
  rider: [
    '/history',
    '/support',
    '/account',
    '/trips/:completedTrip',
    '/support/new',
    '/support/:thread',
    '/reservations',
    '/reservations/new',
    '/reservations/:booking',
    '/saved-places',
    '/saved-places/new',
    '/rates',
  ],
  driver: [
    '/driver-trips',
    '/account',
    '/driver-trips/:completedTrip',
    '/driver-trips/statement',
    '/documents',
    '/documents/licence',
    '/hail',
  ],
  agent: [
    '/agent',
    '/agent/trips',
    '/agent/trips/:completedTrip',
    '/agent/bookings',
    '/agent/bookings/new',
    '/agent/bookings/:booking',
    '/agent/drivers',
    '/agent/drivers/:driver',
    '/agent/support',
    '/agent/support/:thread',
    '/agent/places',
    '/agent/places/new',
    '/agent/notices',
    '/agent/reports',
    '/agent/settings',
    '/agent/team',
    '/agent/account',
  ],
};

let world, records, phone;

beforeAll(async () => {
  world = await globalThis.startWorld();
  const { rider, driver, trip } = await rideUntil(world, 'completed', { card: cards.good });
  records = {
    rider,
    driver,
    agent: await world.agent(),
    completedTrip: trip,
    booking: await createBooking(world, rider),
    thread: await openThread(rider),
  };
});

afterAll(() => world.stop());

async function createSignedInPhone({ role, email: contact }) {
  const phone = createPhone({ namespace: role, serverUrl: world.url, position: pickup });
  await phone.sync.ready;
  await phone.sync.api.call(accountRoutes.sendCode, { body: { contact } });
  const [code] = world.providers.mailbox.to(contact).at(-1).text.match(/\d{6}/);
  await phone.sync.session.signIn({ contact, code });
  return phone;
}

describe.each(Object.entries(pathsByRole))('%s', (role, paths) => {
  beforeAll(async () => {
    phone = await createSignedInPhone(records[role]);
  });

  afterAll(() => phone.stopServices());

  test.each(paths)('%s renders with its data', async (pathPattern) => {
    const path = pathPattern.replace(/:(\w+)/, (_, name) => records[name].id);
    phone.openApp();
    await phone.waitForScreen(homes[role]);

    act(() => router.navigate(path));
    await phone.waitForScreen(path);

    expect(screen.queryAllByText(FAILURE_TEXT).map(({ props }) => props.children)).toEqual([]);
    expect(listStringsOutsideText()).toEqual([]);
  });
});

describe('the system’s Back', () => {
  afterEach(() => phone.stopServices());

  test('returns from the pin picker to the search, not to Home', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    phone = await createSignedInPhone(await world.rider());
    phone.openApp();
    await pressControl('Where to?');
    await pressControl('Pin on map');
    await screen.findByText('Pin your destination');

    // BackHandler calls the newest listener first.
    const [, handleBack] = addBackListener.mock.lastCall;
    act(() => void handleBack());

    expect(await screen.findByText('Plan your ride')).toBeOnTheScreen();
  });
});

describe('the emergency dialog', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone(await world.driver());
    phone.openApp();
    await phone.waitForScreen(homes.driver);
    await pressControl('Emergency (SOS)');
  });

  afterEach(() => phone.stopServices());

  test('offers to call 911', async () => {
    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
    expect(listStringsOutsideText()).toEqual([]);
  });

  test('stays open when the account changes', async () => {
    const callButton = await screen.findByRole('button', { name: 'Call 911' });

    await phone.sync.api.call(accountRoutes.updateMe, { body: { language: 'en' } });
    phone.sync.reads.reread();
    await waitFor(() => expect(phone.sync.session.state.getState().user.language).toBe('en'));

    expect(callButton).toBeOnTheScreen();
  });
});
