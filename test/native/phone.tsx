import { createNotifications } from '@resort-taxi/app/device/notifications/device-notifications.tsx';
import { createTokenStore } from '@resort-taxi/app/device/token-store/device-token-store.ts';
import { Root } from '@resort-taxi/app/root.tsx';
import { routes } from '@resort-taxi/app/routes.ts';
import { createServices } from '@resort-taxi/app/services.ts';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { createStandInLocation } from '../../dev/app/location.ts';
import { memoryStorage } from '../phone/device.ts';

// Compiling a screen blocks the thread, so in mid-test it would let requests and offers time out.
for (const file of routes.keys()) routes(file);

configure({ asyncUtilTimeout: 60_000 });

// A real server updates the screens at any time, so their updates cannot all be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/**
 * The app on one person's phone. The router allows one mounted app at a time, so `openApp` unmounts
 * any other phone's screens. That phone's services keep running.
 */
export function createPhone({ namespace, serverUrl, position }) {
  const location = createStandInLocation({ start: position });
  const chime = { ring: jest.fn() };
  let pathname;

  function PathnameRecorder() {
    pathname = usePathname();
    return null;
  }

  const services = createServices({
    ...globalThis.network,
    serverUrl,
    Overlay: PathnameRecorder,
    device: {
      tokens: createTokenStore(namespace),
      storage: memoryStorage(),
      notifications: createNotifications(),
      location,
      chime,
    },
  });
  return {
    chime,
    sync: services.sync,
    openApp() {
      pathname = undefined;
      if (!screen.isDetached) screen.unmount();
      render(<Root services={services} />);
    },
    /** Waits until the screen at `expectedPathname` has its data. */
    waitForScreen: (expectedPathname) =>
      waitFor(() => {
        expect(pathname).toBe(expectedPathname);
        expect(services.sync.reads.client.isFetching()).toBe(0);
        expect(screen.queryAllByLabelText('Loading…').length).toBe(0);
        expect(screen.queryAllByRole('button').length).toBeGreaterThan(0);
      }),
    /** Query observers hold timers, so the screens and the shift stop before the cache is cleared. */
    async stopServices() {
      if (!screen.isDetached) screen.unmount();
      services.shift.stop();
      services.sync.stop();
      await location.stopShift();
    },
  };
}

/** A browser renders a string outside <Text>; a phone does not. */
export function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type !== 'Text',
  ).flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

export async function pressControl(name, role = 'button') {
  await screen.findByRole(role, { name, disabled: false });
  expect(listStringsOutsideText()).toEqual([]);
  // Queried again, because a press on an element that has since been unmounted is ignored.
  fireEvent.press(screen.getByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  await screen.findByLabelText(label);
  fireEvent.changeText(screen.getByLabelText(label), text);
}
