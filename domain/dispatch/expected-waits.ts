import { SEARCH_SECONDS } from '../trip.ts';
import {
  assignCabs,
  OVERDUE_SECONDS,
  type DispatchRound,
  type FreeCab,
  type WaitingTrip,
} from './assign-cabs.ts';
import { estimateDriveSeconds, estimateTripEnd, type BusyCab, type Itinerary } from './busy-cab.ts';
import { RECENT_WINDOW_SECONDS, type RecentRequest } from './forecast.ts';
import { WAITLIST_SECONDS } from './waitlist.ts';

const STEP_SECONDS = 20;
const OFFER_RESPONSE_SECONDS = 10;
const SIMULATION_COUNT = 3;

/** Here `waiting` and `cabs` include the trips and cabs that have a live offer. */
export interface QueueSnapshot extends DispatchRound {
  busy: readonly BusyCab[];
  recent: readonly RecentRequest[];
}

interface Availability {
  cab: FreeCab;
  /** Relative to the snapshot's `now`. */
  freeAfterSeconds: number;
}

/**
 * Estimates the seconds until a cab reaches each waiting trip's pick-up, keyed by trip id. A trip
 * is omitted if no working cab is likely to be offered it within `WAITLIST_SECONDS`.
 *
 * The queue is not FIFO, so this simulates dispatch, with recent requests replayed as future ones,
 * and takes each trip's median over `SIMULATION_COUNT` replay offsets.
 */
export function estimateWaits(snapshot: QueueSnapshot): Map<string, number> {
  const simulations = Array.from({ length: SIMULATION_COUNT }, (_, index) => {
    const offsetSeconds = (index * RECENT_WINDOW_SECONDS) / SIMULATION_COUNT;
    return simulateQueue(snapshot, projectRequests(snapshot, offsetSeconds));
  });
  const waits = new Map<string, number>();
  for (const { id } of snapshot.waiting) {
    const samples = simulations.flatMap((result) => result.get(id) ?? []).sort((a, b) => a - b);
    const median = samples[Math.floor(SIMULATION_COUNT / 2)];
    if (median !== undefined) waits.set(id, Math.round(median));
  }
  return waits;
}

/** Projects only `OVERDUE_SECONDS` ahead, because no later request can overtake a current one. */
function projectRequests({ now, recent }: QueueSnapshot, offsetSeconds: number): WaitingTrip[] {
  return recent.flatMap(({ pickup, dropoff, needs, waitingSince }, index) => {
    const delaySeconds = ((now - waitingSince) / 1000 + offsetSeconds) % RECENT_WINDOW_SECONDS;
    if (delaySeconds > OVERDUE_SECONDS) return [];
    return {
      id: `projected ${index}`,
      pickup,
      dropoff,
      needs,
      waitingSince: now + delaySeconds * 1000,
      excludedDriverIds: [],
      chosenDriverId: null,
    };
  });
}

function simulateQueue(
  { now, waiting, cabs, busy, matchRadiusKm }: QueueSnapshot,
  projected: WaitingTrip[],
): Map<string, number> {
  const fleet = new Map<string, Availability>();
  for (const cab of cabs) fleet.set(cab.driverId, { cab, freeAfterSeconds: 0 });
  for (const cab of busy) fleet.set(cab.driverId, estimateAvailability(cab, cab, 0));
  const queue = new Map([...waiting, ...projected].map((trip) => [trip.id, { ...trip }]));
  const waits = new Map<string, number>();

  for (let seconds = 0; seconds <= WAITLIST_SECONDS; seconds += STEP_SECONDS) {
    // A continued search is offered to every driver again.
    if (seconds === SEARCH_SECONDS) for (const trip of queue.values()) trip.excludedDriverIds = [];
    const stepTime = now + seconds * 1000;
    const freeCabs = [...fleet.values()]
      .filter(({ freeAfterSeconds }) => freeAfterSeconds <= seconds)
      .map(({ cab }) => cab);
    const assignments = assignCabs({
      now: stepTime,
      waiting: [...queue.values()].filter((trip) => trip.waitingSince <= stepTime),
      cabs: freeCabs,
      matchRadiusKm,
    });
    for (const { tripId, driverId } of assignments) {
      const trip = queue.get(tripId);
      const cab = fleet.get(driverId)?.cab;
      if (!trip || !cab) continue;
      const { pickup, dropoff } = trip;
      const { position } = cab;
      waits.set(tripId, seconds + OFFER_RESPONSE_SECONDS + estimateDriveSeconds(position, pickup));
      // Rounding up to the next step accounts for the response time in the cab's own schedule.
      fleet.set(driverId, estimateAvailability(cab, { position, pickup, dropoff }, seconds));
      queue.delete(tripId);
    }
    const isSteadyState =
      seconds >= OVERDUE_SECONDS && assignments.length === 0 && freeCabs.length === fleet.size;
    if (isSteadyState || waiting.every(({ id }) => waits.has(id))) break;
  }
  return waits;
}

function estimateAvailability(
  cab: FreeCab,
  itinerary: Itinerary,
  startSeconds: number,
): Availability {
  const { driverId, seats, hasSkiRack, hasRamp } = cab;
  const { position, seconds } = estimateTripEnd(itinerary);
  return {
    cab: { driverId, position, seats, hasSkiRack, hasRamp },
    freeAfterSeconds: startSeconds + seconds,
  };
}
