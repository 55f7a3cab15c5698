import { isDeepStrictEqual } from 'node:util';
import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import type { SharedTrip } from '@resort-taxi/domain/contract/sharing.ts';
import type { WebSocket } from 'ws';
import { coalesced } from '../platform/coalesced.ts';
import type { Wiring } from '../platform/feature.ts';
import { socketLimits } from '../platform/limits.ts';
import { send } from '../platform/live/rooms.ts';
import { signalsMissed } from '../platform/signals.ts';
import { cabsMoved } from '../tracking/position.ts';
import { tripsChanged } from '../trips/change-trip.ts';
import { shareLinkRevoked } from './share-links.ts';
import { readLinkStates, type LinkState } from './shared-trip.ts';

interface Viewer {
  socket: WebSocket;
  token: string;
  /** Undefined until the token has been checked. */
  lastState?: LinkState;
}

function isSameTrip(previous: SharedTrip, next: SharedTrip): boolean {
  return isDeepStrictEqual(previous, { ...next, now: previous.now });
}

/** Sends each share link's viewers its trip whenever that trip or its cab's position changes. */
export function streamSharedTrips({ context, live, signals }: Wiring): void {
  const viewers = new Set<Viewer>();
  const staleViewers = new Set<Viewer>();

  function updateViewer(viewer: Viewer, state: LinkState | undefined): void {
    if (!state) return viewer.socket.close(closeCodes.signedOut, 'Invalid share token');
    const { lastState } = viewer;
    viewer.lastState = state;
    if (!lastState) live.viewers.admitSocket(viewer.socket, context.clock);
    if (lastState && isSameTrip(lastState.trip, state.trip)) return;
    send(viewer, { type: 'shared_trip', trip: state.trip });
  }

  // Every update is read through the link's row, so a revoked link never yields one.
  const refreshStaleViewers = coalesced(async () => {
    const batch = [...staleViewers];
    staleViewers.clear();
    if (batch.length === 0) return;
    const tokens = batch.map(({ token }) => token);
    const states = await readLinkStates(context, tokens);
    for (const viewer of batch) updateViewer(viewer, states.get(viewer.token));
  });

  function refreshViewers(selected: Iterable<Viewer>): Promise<void> {
    for (const viewer of selected) staleViewers.add(viewer);
    return refreshStaleViewers();
  }

  for (const signal of [tripsChanged, shareLinkRevoked, signalsMissed]) {
    signals.on(signal, () => refreshViewers(viewers));
  }
  signals.on(cabsMoved, (cabs) => {
    if (viewers.size === 0) return;
    const driverIds = new Set<unknown>(cabs.map(({ driverId }) => driverId));
    return refreshViewers(
      [...viewers].filter(({ lastState }) => driverIds.has(lastState?.driverId)),
    );
  });

  live.viewers.onHello(async (socket, token) => {
    const viewerCount = [...viewers].filter((viewer) => viewer.token === token).length;
    if (viewerCount >= socketLimits.perShareLink) {
      return socket.close(closeCodes.overLimit, 'Too many connections');
    }
    const viewer = { socket, token };
    viewers.add(viewer);
    socket.on('close', () => viewers.delete(viewer));
    await refreshViewers([viewer]);
  });
}
