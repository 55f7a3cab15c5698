import type { Sync } from '@resort-taxi/app/sync/create-sync.ts';
import { accountRoutes, type User } from '@resort-taxi/domain/contract/accounts.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { devRoutes } from '../contract.ts';
import { calculateSpeedMps, DEMO_SECONDS } from '../driving.ts';
import type { LocationControl } from './location-control.ts';
import { fetchLatestCode } from './sign-in-codes.tsx';

const KMH_PER_MPS = 3.6;

/** Controls one running instance of the app from outside its screens. */
export interface Remote {
  location: LocationControl;
  getUser(): User | null;
  getTrip(): Trip | null;
  signIn(contact: string): Promise<void>;
  signOut(): Promise<void>;
  /** Starts moving along the roads to a stop of the open trip. */
  driveTo(stop: 'pickup' | 'dropoff'): Promise<void>;
}

declare global {
  /** Used by the side-by-side page and the browser tests to control the app in a window. */
  var remote: Remote | undefined;
}

export function createRemote(sync: Sync, location: LocationControl): Remote {
  const { api, session } = sync;
  const getUser = (): User | null => session.state.getState().user;
  const getTrip = (): Trip | null => sync.reads.peek(tripRoutes.current, {})?.trip ?? null;
  return {
    location,
    getUser,
    getTrip,
    async signIn(contact) {
      await sync.ready;
      await api.call(accountRoutes.sendCode, { body: { contact } });
      if (getUser()) await session.signOut();
      await session.signIn({ contact, code: await fetchLatestCode(contact, api) });
    },
    signOut: () => session.signOut(),
    async driveTo(stop) {
      const to = getTrip()?.[stop];
      if (!to) return;
      const body = { from: location.getPosition(), to };
      const { path } = await api.call(devRoutes.roadPath, { body });
      location.driveAlong(path, calculateSpeedMps(path, DEMO_SECONDS[stop]) * KMH_PER_MPS);
    },
  };
}
