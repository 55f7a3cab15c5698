import { createContext, use } from 'react';
import type { CardEntry } from './card-entry/card-entry.ts';
import type { Chime } from './chime/chime.ts';
import type { DeviceLocation } from './location/location.ts';
import type { Notifications } from './notifications/notifications.ts';
import type { DurableStorage } from './storage/storage.ts';
import type { TokenStore } from './token-store/token-store.ts';

/** What an entry hands to the app in place of reaching for the device itself. */
export interface Device {
  tokens: TokenStore;
  storage: DurableStorage;
  notifications: Notifications;
  cardEntry: CardEntry;
  location: DeviceLocation;
  chime: Chime;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice is only for screens under <Root>');
  return device;
}
