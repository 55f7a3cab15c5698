import { uploadPositionsRoute } from '@resort-taxi/domain/contract/tracking.ts';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '../api.ts';
import type { Live } from '../live/live.ts';
import type { ServerClock } from '../server-clock.ts';
import type { Timers } from '../timers.ts';
import { isWriteOf, type Write } from './write-queue.ts';

/** Resolves to the server's response. */
export type SendWrite = (write: Write, signal: AbortSignal) => Promise<unknown>;

interface Dependencies {
  api: Api;
  live: Live;
  clock: ServerClock;
  timers: Timers;
  foreground: StoreApi<boolean>;
}

/** Sends fixes over the socket when it can, and everything else by HTTP. */
export function createWriteSender({
  api,
  live,
  clock,
  timers,
  foreground,
}: Dependencies): SendWrite {
  return async (write, signal) => {
    if (!isWriteOf(uploadPositionsRoute, write)) return api.send(write, signal);

    // In the background a socket can be dead, with no timer running to detect it.
    const canUseSocket = foreground.getState() && live.state.getState().isOpen;
    const sentAt = timers.monotonic();
    const result = canUseSocket
      ? await live.upload(write.input.body.points)
      : await api.call(uploadPositionsRoute, write.input);
    clock.heard(result.now, timers.monotonic() - sentAt);
    return result;
  };
}
