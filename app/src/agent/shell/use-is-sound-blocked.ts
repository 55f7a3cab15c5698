import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

const ACTIVATION_EVENTS = ['click', 'keyup'];

function subscribeToActivation(listener: () => void): () => void {
  const eventNames = Platform.OS === 'web' ? ACTIVATION_EVENTS : [];
  for (const name of eventNames) document.addEventListener(name, listener, true);
  return () => {
    for (const name of eventNames) document.removeEventListener(name, listener, true);
  };
}

function isSoundBlocked(): boolean {
  return Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false;
}

/** A browser blocks audio, the emergency alarm included, until the user interacts with the page. */
export function useIsSoundBlocked(): boolean {
  return useSyncExternalStore(subscribeToActivation, isSoundBlocked);
}
