import { createSync } from '@resort-taxi/app/sync/create-sync.ts';
import { onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { manualTimers, memoryStorage, memoryTokenStore, settle } from './device.ts';
import { scriptedServer } from './scripted-server.ts';

/** The app's sync layer on a phone whose clocks and signal the test moves, signed in as `user`. */
export async function signedInPhone(user = 'driver1', { clockErrorMs = 0 } = {}) {
  const timers = manualTimers();
  const server = scriptedServer(timers);
  const phone = {
    timers,
    server,
    storage: memoryStorage(),
    tokens: memoryTokenStore(),
    foreground: createStore(() => true),
    alerts: [],
    sync: undefined,
    /** Kills the app, and opens it again after a while. */
    async restart(closedMs = 0) {
      await settle();
      phone.sync?.stop();
      timers.sleep(closedMs);
      phone.sync = createSync({
        ...phone,
        ...server,
        serverUrl: 'https://taxi.test',
        deviceLanguage: () => 'fr',
        notifications: { show: async (alert) => phone.alerts.push(alert) > 0, clear() {} },
      });
      await phone.sync.ready;
      await settle();
    },
    async signIn(contact) {
      await phone.sync.session.signIn({ contact, code: '123456' });
      await settle();
    },
  };
  onTestFinished(() => phone.sync.stop());
  timers.setClockBy(clockErrorMs);
  await phone.restart();
  await phone.signIn(user);
  return phone;
}
