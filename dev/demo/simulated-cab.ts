import type { Api } from '@resort-taxi/app/sync/api.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { uploadPositionsRoute } from '@resort-taxi/domain/contract/tracking.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { secondsBetween } from '@resort-taxi/domain/time.ts';
import { isApproaching, nextStop } from '@resort-taxi/domain/trip.ts';
import type { Clock } from '@resort-taxi/server/platform/context.ts';
import { advanceAlongPath, calculateSpeedMps, DEMO_SECONDS } from '../driving.ts';
import { roadPath } from '../roads/road-path.ts';

// Long enough for the rider to see each status.
const ACCEPT_DELAY_SECONDS = 2;
const START_DELAY_SECONDS = 6;
const IDLE_ROUTE_SECONDS = 180;

interface SimulatedCabOptions {
  api: Api;
  clock: Clock;
  /** The two points that the cab drives between while it has no trip. */
  idleRoute: [LatLng, LatLng];
  shouldGoOffline: () => Promise<boolean>;
  /** Replaces the rider reading the code aloud. The API never gives it to a driver. */
  readBoardingCode: (tripId: string) => Promise<string | undefined>;
}

export interface Simulation {
  simulateSecond(): Promise<void>;
}

/**
 * Simulates a driver through the public API. Each step reads the current trip and acts on its
 * status, so restarts, cancellations and clock jumps need no special handling.
 */
export function createSimulatedCab(options: SimulatedCabOptions): Simulation {
  const { api, clock, shouldGoOffline, readBoardingCode } = options;
  let { idleRoute } = options;
  let car = { position: idleRoute[0], remainingPath: [] as LatLng[], speedMps: 0 };
  let uploadedAt: Date | undefined;
  let isOnline = false;

  function getSecondsSince(instant: Date | string | null | undefined): number {
    return instant ? secondsBetween(new Date(instant), clock.now()) : Infinity;
  }

  /** Drives for one second of a drive that lasts `totalSeconds`. Returns true at `target`. */
  function driveTowards(target: LatLng, totalSeconds: number): boolean {
    const isNewTarget = metresBetween(car.remainingPath.at(-1) ?? car.position, target) > 1;
    if (isNewTarget) {
      const remainingPath = roadPath(car.position, target);
      car = { ...car, remainingPath, speedMps: calculateSpeedMps(remainingPath, totalSeconds) };
    }
    car = advanceAlongPath(car, car.speedMps);
    return car.remainingPath.length === 0;
  }

  async function uploadPosition(): Promise<void> {
    uploadedAt = clock.now();
    const { lat, lng } = car.position;
    const points = [{ lat, lng, at: uploadedAt.toISOString(), accuracyM: 5 }];
    await api.call(uploadPositionsRoute, { body: { points } });
  }

  async function advanceTrip(trip: Trip): Promise<void> {
    // After a restart, resume from the last position that the server stored.
    if (!uploadedAt && trip.driver?.position) car.position = trip.driver.position;
    const isBeforePickup = isApproaching(trip.status);
    const isAtStop = driveTowards(
      nextStop(trip) ?? trip.pickup,
      isBeforePickup ? DEMO_SECONDS.pickup : DEMO_SECONDS.dropoff,
    );
    await uploadPosition();
    if (!isAtStop) return;

    const input = { params: { id: trip.id }, body: {} };
    if (isBeforePickup) {
      await api.call(tripRoutes.arrive, input);
    } else if (trip.status === 'in_progress') {
      await api.call(tripRoutes.end, input);
    } else if (getSecondsSince(trip.arrivedAt) >= START_DELAY_SECONDS) {
      const boardingCode = await readBoardingCode(trip.id);
      await api.call(tripRoutes.start, { ...input, body: { boardingCode } });
    }
  }

  async function setOnline(online: boolean): Promise<void> {
    isOnline = (await api.call(driverRoutes.setStatus, { body: { online } })).online;
    await uploadPosition();
  }

  async function pollForOffer(): Promise<void> {
    if (driveTowards(idleRoute[1], IDLE_ROUTE_SECONDS)) idleRoute = [idleRoute[1], idleRoute[0]];
    if (getSecondsSince(uploadedAt) >= FIX_INTERVAL_SECONDS) {
      isOnline = (await api.call(driverRoutes.status, {})).online;
      await uploadPosition();
    }
    const { offer } = await api.call(dispatchRoutes.offer, {});
    // Going offline, unlike declining, keeps the cab eligible if the other driver declines.
    const shouldBeOnline = !(await shouldGoOffline());
    if (isOnline !== shouldBeOnline) await setOnline(shouldBeOnline);
    if (shouldBeOnline && offer && getSecondsSince(offer.offeredAt) >= ACCEPT_DELAY_SECONDS) {
      await api.call(dispatchRoutes.accept, { params: { id: offer.tripId } });
    }
  }

  return {
    async simulateSecond() {
      const { trip } = await api.call(tripRoutes.current, {});
      await (trip ? advanceTrip(trip) : pollForOffer());
    },
  };
}
