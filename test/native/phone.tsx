import { createNotifications } from '@resort-taxi/app/device/notifications/device-notifications.tsx';
import { createTokenStore } from '@resort-taxi/app/device/token-store/device-token-store.ts';
import { Root } from '@resort-taxi/app/root.tsx';
import { createServices } from '@resort-taxi/app/services.ts';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createStandInLocation } from '../../dev/app/location.ts';
import { memoryStorage } from '../phone/device.ts';

configure({ asyncUtilTimeout: 20_000 });

/**
 * The app on one person's phone. The router allows one app on screen at a time, so `pickUp` puts
 * the other away; its services run on, as they do in a pocket.
 */
export function createPhone({ owner, serverUrl, at }) {
  const location = createStandInLocation({ start: at });
  const chime = { ring: jest.fn() };
  const services = createServices({
    ...globalThis.network,
    serverUrl,
    device: {
      tokens: createTokenStore(owner),
      storage: memoryStorage(),
      notifications: createNotifications(),
      location,
      chime,
    },
  });
  return {
    chime,
    moveTo: location.control.moveTo,
    sync: services.sync,
    pickUp() {
      if (!screen.isDetached) screen.unmount();
      render(<Root services={services} />);
    },
    async switchOff() {
      services.sync.stop();
      await location.stopShift();
    },
  };
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
