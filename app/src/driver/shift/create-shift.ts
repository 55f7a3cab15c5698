import { configRoute } from '@resort-taxi/domain/contract/config.ts';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceLocation } from '../../device/location/location.ts';
import type { Sync } from '../../sync/create-sync.ts';
import { carryOn } from '../../sync/errors.ts';
import type { Timers } from '../../sync/timers.ts';
import { createDuty, type Duty } from './duty.ts';
import { createFixSender, type FixSender } from './fix-sender.ts';
import { createJob, type Job } from './job.ts';
import { createTripSteps, stopWaitingForReceipt, type TripSteps } from './trip-steps.ts';

/** A driver's work apart from any screen, since the location task can run without one. */
export interface Shift {
  duty: Duty;
  job: Job;
  fixes: FixSender;
  steps: TripSteps;
  stop: () => void;
}

interface Parts {
  sync: Sync;
  location: DeviceLocation;
  timers: Timers;
  /** Whether the app is on screen. */
  foreground: StoreApi<boolean>;
}

export function createShift({ sync, location, timers, foreground }: Parts): Shift {
  const job = createJob(sync);
  const fixes = createFixSender(sync, location, job);
  const duty = createDuty({ sync, location, foreground, job });
  let driverId: string | undefined;
  let stopFollowing: (() => void)[] = [];
  const ready = sync.ready.then(() => {
    sync.session.state.subscribe(() => void followDriver());
    return followDriver();
  });

  function stopFollowingDriver(): void {
    stopFollowing.splice(0).forEach((stop) => stop());
  }

  async function followDriver(): Promise<void> {
    const { user } = sync.session.state.getState();
    const id = user?.role === 'driver' ? user.id : undefined;
    if (id === driverId) return;
    driverId = id;
    stopFollowingDriver();
    if (!id) return;
    await job.restore().catch(carryOn);
    if (id !== driverId) return;
    stopWaitingForReceipt(sync);
    // A hail started without a connection is metered with the cached tariff.
    const stopObservingConfig = sync.reads.observe(configRoute, {}, () => undefined);
    stopFollowing = [job.follow(), duty.follow(), stopObservingConfig];
  }

  location.onShiftReadings(async (readings) => {
    await ready;
    await (driverId ? fixes.send(readings) : location.stopShift());
  });

  return {
    duty,
    job,
    fixes,
    steps: createTripSteps(sync, timers, job, fixes),
    stop: stopFollowingDriver,
  };
}
