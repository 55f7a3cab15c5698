import { languageOf } from '@resort-taxi/domain/language.ts';
import type { ComponentType } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Device } from './device/context.ts';
import { deleteCachedFiles } from './device/files/device-files';
import { getLanguageTag } from './device/locale/device-locale';
import { createShift, type Shift } from './driver/shift/create-shift.ts';
import { createSync, type Sync } from './sync/create-sync.ts';
import { carryOn } from './sync/errors.ts';
import { deviceTimers } from './sync/timers.ts';
import type { MapSettings } from './ui/map/map-settings.ts';

interface ServiceParts {
  /** An origin, with no slash at its end. */
  serverUrl: string;
  device: Device;
  map: MapSettings;
  /** Drawn over every screen. */
  Overlay?: ComponentType;
  fetch?: typeof fetch;
  WebSocket?: typeof WebSocket;
}

export interface Services extends Pick<ServiceParts, 'device' | 'map' | 'Overlay'> {
  sync: Sync;
  shift: Shift;
}

/** An entry calls this as it loads, outside React: the location task can run with no screen. */
export function createServices({
  serverUrl,
  device,
  map,
  Overlay,
  ...parts
}: ServiceParts): Services {
  const foreground = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.setState(state !== 'background'));
  const sync = createSync({
    ...device,
    serverUrl,
    fetch: parts.fetch ?? ((input, init) => fetch(input, init)),
    WebSocket: parts.WebSocket ?? WebSocket,
    timers: deviceTimers,
    deviceLanguage: () => languageOf(getLanguageTag()),
    foreground,
  });
  // A file system error must not interrupt the sign-out.
  sync.session.state.subscribe(({ user }) => {
    try {
      if (!user) deleteCachedFiles();
    } catch (error) {
      carryOn(error);
    }
  });
  const shift = createShift({ sync, location: device.location, timers: deviceTimers, foreground });
  return { sync, shift, device, map, Overlay };
}
