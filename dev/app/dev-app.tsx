// A package's `exports` cannot choose between `.web` siblings, so these four are imported by path.
import { createChime } from '../../app/src/device/chime/device-chime';
import { createNotifications } from '../../app/src/device/notifications/device-notifications';
import { createStorage } from '../../app/src/device/storage/device-storage';
import { createTokenStore } from '../../app/src/device/token-store/device-token-store';
import { Root } from '@resort-taxi/app/root.tsx';
import { createServices } from '@resort-taxi/app/services.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { mapPaths } from '../contract.ts';
import { createStandInCardEntry } from './card-entry.tsx';
import { DemoTools } from './demo-tools.tsx';
import { createStandInLocation } from './location.ts';
import { createRemote } from './remote.ts';
import { getServerUrl } from './server-url.ts';
import { createCodeInbox } from './sign-in-codes.tsx';

/** The real app, handed stand-ins for location and card entry. */
export function createDevApp(): ComponentType {
  // `window.name` survives reloads. A named window is controlled externally, so it has no demo tools.
  const windowName = Platform.OS === 'web' ? window.name : '';
  const namespace = `resort-taxi-dev${windowName && `-${windowName}`}`;
  const serverUrl = getServerUrl();
  const cardEntry = createStandInCardEntry();
  const codeInbox = createCodeInbox();
  const location = createStandInLocation({
    start: bundledPlace(windowName === 'driver' ? 'Village Gondola' : 'Fairmont Chateau Whistler'),
    storageKey: `${namespace}-location`,
  });

  const services = createServices({
    serverUrl,
    fetch: codeInbox.fetch,
    device: {
      tokens: createTokenStore(namespace),
      storage: createStorage(namespace),
      notifications: createNotifications(),
      chime: createChime(),
      cardEntry,
      location,
    },
    map: {
      workerUrl: serverUrl + mapPaths.worker,
      styleUrl: { light: serverUrl + mapPaths.light, dark: serverUrl + mapPaths.dark },
    },
    Overlay: () => (
      <>
        {!windowName && <DemoTools />}
        <codeInbox.Notice />
        <cardEntry.Challenge />
      </>
    ),
  });
  globalThis.remote = createRemote(services.sync, location.control);

  return function DevApp() {
    return <Root services={services} />;
  };
}
