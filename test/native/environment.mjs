import NativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { register } from 'tsx/esm/api';
import WebSocket from 'ws';

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** One loader for the process, because `tsImport` would load the server again for each test file. */
const loader = register({ namespace: 'server' });

/**
 * jest-expo mocks the network, and the server cannot run inside its sandbox. This environment gives
 * tests Node's own `fetch` and WebSocket, and starts the server outside the sandbox.
 */
export default class extends NativeEnvironment {
  async setup() {
    await super.setup();
    for (const name of INTL_APIS_MISSING_IN_HERMES) delete this.global.Intl[name];
    this.global.network = { fetch, WebSocket };
    this.global.startWorld = async () => {
      const { startWorld } = await loader.import('../support/world.ts', import.meta.url);
      // A clock created in the sandbox would return Dates that fail the server's `instanceof Date`.
      const { runningClock } = await loader.import('../support/clocks.ts', import.meta.url);
      const clock = runningClock();
      this.global.Date.now = () => clock.now().getTime();
      return startWorld({ clock });
    };
  }
}
