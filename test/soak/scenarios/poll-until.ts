import { addSeconds, HOUR } from '@resort-taxi/domain/time.ts';

const POLL_SECONDS = 30;
const TIMEOUT_SECONDS = 2 * HOUR;

/** Returns the first result of `read` that satisfies `isExpected`. Both times are simulated. */
export async function pollUntil({ clock }, read, isExpected) {
  const deadline = addSeconds(clock.now(), TIMEOUT_SECONDS);
  while (clock.now() < deadline) {
    await clock.sleep(POLL_SECONDS);
    const result = await read();
    if (isExpected(result)) return result;
  }
  throw new Error(`Timed out waiting for ${isExpected}`);
}
