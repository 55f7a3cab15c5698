import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceLocation, LocationPermission } from '../../device/location/location.ts';
import type { Sync } from '../../sync/create-sync.ts';
import { carryOn } from '../../sync/errors.ts';
import type { Job } from './job.ts';
import { noticeText } from './text.ts';
import { isGoingOffline } from './unsent.ts';

export interface DutyState {
  isOnline: boolean;
  /** Null until the phone has said. */
  permission: LocationPermission | null;
  /** When this run of the app began to track the cab. Null while it does not. */
  trackedSince: number | null;
}

/** Tracks the cab for exactly as long as the driver is online or on a trip. */
export interface Duty {
  state: StoreApi<DutyState>;
  /** Returns the way to stop and forget. */
  follow(): () => void;
  /** Stays offline without precise location, and fails if the server is not reached in 10 s. */
  goOnline(): Promise<void>;
  /** Takes effect on the phone at once, signal or not. */
  goOffline(): Promise<void>;
  checkPermission(): void;
  askForBackground(): void;
}

interface Parts {
  sync: Sync;
  location: DeviceLocation;
  foreground: StoreApi<boolean>;
  job: Job;
}

export function createDuty({ sync, location, foreground, job }: Parts): Duty {
  const { reads, outbox, clock } = sync;
  const state = createStore<DutyState>(() => ({
    isOnline: false,
    permission: null,
    trackedSince: null,
  }));

  const isTracked = (): boolean => state.getState().trackedSince !== null;

  // Android refuses to start from behind other apps; coming back on screen tries again.
  const track = (isWanted = isTracked()): Promise<void> =>
    (isWanted ? location.startShift(noticeText[sync.language()]) : location.stopShift()).catch(
      carryOn,
    );

  function refresh(): void {
    const status = reads.peek(driverRoutes.status, {});
    const isOnline = status?.online === true && !isGoingOffline(outbox.state.getState().pending);
    const isWanted = isOnline || job.isUnderWay();
    state.setState({ isOnline });
    if (isWanted === isTracked()) return;
    state.setState({ trackedSince: isWanted ? clock.now() : null });
    void track();
  }

  async function learnPermission(answer: Promise<LocationPermission>): Promise<LocationPermission> {
    const permission = await answer;
    state.setState({ permission });
    return permission;
  }

  function checkPermission(): void {
    learnPermission(location.permission()).catch(carryOn);
  }

  /** The driver may have been to Settings. */
  function resume(): void {
    checkPermission();
    if (isTracked()) void track();
  }

  return {
    state,
    checkPermission,
    follow() {
      const stops = [
        reads.observe(driverRoutes.status, {}, refresh),
        outbox.state.subscribe(refresh),
        job.state.subscribe(refresh),
        foreground.subscribe((isOnScreen) => isOnScreen && resume()),
      ];
      refresh();
      checkPermission();
      // The system remembers the task of a shift that ended while the app was closed.
      if (!isTracked()) void track();
      return () => {
        stops.forEach((stop) => stop());
        state.setState(state.getInitialState());
        void track();
      };
    },
    async goOnline() {
      if ((await learnPermission(location.request())).access !== 'precise') return;
      // Started on the tap, while the app is sure to be on screen.
      await track(true);
      await outbox.attempt(driverRoutes.setStatus, { body: { online: true } }).finally(track);
    },
    async goOffline() {
      await outbox.add(driverRoutes.setStatus, { body: { online: false } });
    },
    askForBackground: () => void learnPermission(location.requestBackground()).catch(carryOn),
  };
}
