import { munkres } from 'munkres';
import type { LatLng } from '../geo.ts';
import { cabFits, type CabEquipment, type Needs } from '../needs.ts';
import { MINUTE } from '../time.ts';
import { getDistanceMetres, toEcef, type EcefPoint } from './ecef.ts';
import { findMinBy } from './find-min-by.ts';

export interface WaitingTrip {
  id: string;
  pickup: LatLng;
  dropoff: LatLng | null;
  needs: Needs;
  /** The time of the first request, in epoch milliseconds. A continued search inherits it. */
  waitingSince: number;
  /** Drivers who declined this trip or let its offer lapse. */
  excludedDriverIds: readonly string[];
  /** An agent's choice of cab, which is offered the trip first and at any distance. */
  chosenDriverId: string | null;
}

export interface FreeCab extends CabEquipment {
  driverId: string;
  position: LatLng;
}

export interface DispatchRound {
  now: number;
  waiting: readonly WaitingTrip[];
  cabs: readonly FreeCab[];
  matchRadiusKm: number;
}

export interface Assignment {
  tripId: string;
  driverId: string;
}

/** After this wait a trip is overdue: no cab that is eligible for it goes to a later request. */
export const OVERDUE_SECONDS = 15 * MINUTE;

// Assignment costs are in metres of driving to a pick-up.
/** Divided by the queue length, because in a longer queue more riders gain from each metre saved. */
const PRIORITY_METRES_PER_MINUTE = 1000;
/** A short ride frees the cab sooner. The cap keeps a long ride from always ranking last. */
const RIDE_DISTANCE_WEIGHT = 0.2;
const RIDE_DISTANCE_CAP_M = 5000;
/** Exceeds any distance in range, because a wheelchair user can take no other cab. */
const WHEELCHAIR_PRIORITY_M = 1e6;
/** Exceeds any sum of real costs, so that the number of offers is maximised first. */
const INELIGIBLE_COST = 1e10;
/** Matching takes cubic time, so with more cabs than this the queue is matched in batches. */
const MAX_BATCH_SIZE = 50;

interface QueueEntry {
  trip: WaitingTrip;
  point: EcefPoint;
  waitedSeconds: number;
}

interface Candidate {
  cab: FreeCab;
  point: EcefPoint;
}

/** Straight-line metres to the pick-up, or Infinity if the cab is ineligible or out of range. */
type DistanceFunction = (entry: QueueEntry, candidate: Candidate) => number;

/**
 * Decides which cab is offered which trip. Each appears at most once. Agents' choices come first,
 * then overdue trips in request order, then all others by minimum-cost matching.
 */
export function assignCabs({ now, waiting, cabs, matchRadiusKm }: DispatchRound): Assignment[] {
  if (waiting.length === 0 || cabs.length === 0) return [];
  const queue = new Set<QueueEntry>(
    [...waiting]
      .sort((a, b) => a.waitingSince - b.waitingSince)
      .map((trip) => ({
        trip,
        point: toEcef(trip.pickup),
        waitedSeconds: (now - trip.waitingSince) / 1000,
      })),
  );
  const candidates = new Set<Candidate>(cabs.map((cab) => ({ cab, point: toEcef(cab.position) })));
  const assignments: Assignment[] = [];

  const getPickupDistance: DistanceFunction = (entry, { cab, point }) => {
    const metres = getDistanceMetres(entry.point, point);
    return metres <= matchRadiusKm * 1000 && isEligible(entry.trip, cab) ? metres : Infinity;
  };
  const addAssignment = (entry: QueueEntry, candidate: Candidate | undefined): void => {
    if (!candidate) return;
    queue.delete(entry);
    candidates.delete(candidate);
    assignments.push({ tripId: entry.trip.id, driverId: candidate.cab.driverId });
  };

  for (const entry of queue) {
    const { trip } = entry;
    if (trip.chosenDriverId === null) continue;
    const chosen = [...candidates].find(({ cab }) => cab.driverId === trip.chosenDriverId);
    if (chosen && isEligible(trip, chosen.cab)) addAssignment(entry, chosen);
  }
  for (const entry of queue) {
    if (entry.waitedSeconds < OVERDUE_SECONDS) break;
    const nearest = findMinBy(candidates, (candidate) => getPickupDistance(entry, candidate));
    addAssignment(entry, nearest);
  }
  const remaining = [...queue];
  while (remaining.length > 0 && candidates.size > 0) {
    const batchSize = candidates.size > MAX_BATCH_SIZE ? MAX_BATCH_SIZE : remaining.length;
    const pairs = matchBatch(remaining.splice(0, batchSize), [...candidates], getPickupDistance);
    for (const pair of pairs) addAssignment(...pair);
  }
  return assignments;
}

function isEligible(trip: WaitingTrip, cab: FreeCab): boolean {
  return cabFits(cab, trip.needs) && !trip.excludedDriverIds.includes(cab.driverId);
}

/** Returns the maximum number of pairs that minimises total pick-up distance minus priority. */
function matchBatch(
  entries: QueueEntry[],
  candidates: Candidate[],
  getPickupDistance: DistanceFunction,
): [QueueEntry, Candidate][] {
  const costs = entries.map((entry) => {
    const priority = getPriorityMetres(entry, entries.length);
    return candidates.map((candidate) =>
      Math.min(getPickupDistance(entry, candidate) - priority, INELIGIBLE_COST),
    );
  });
  return munkres(costs).flatMap(([row, column]): [QueueEntry, Candidate][] => {
    const entry = entries[row];
    const candidate = candidates[column];
    const isValid = entry && candidate && getPickupDistance(entry, candidate) < Infinity;
    return isValid ? [[entry, candidate]] : [];
  });
}

function getPriorityMetres(
  { trip, point, waitedSeconds }: QueueEntry,
  queueLength: number,
): number {
  const rideMetres = trip.dropoff ? getDistanceMetres(point, toEcef(trip.dropoff)) : Infinity;
  return (
    (waitedSeconds / MINUTE) * (PRIORITY_METRES_PER_MINUTE / queueLength) -
    RIDE_DISTANCE_WEIGHT * Math.min(rideMetres, RIDE_DISTANCE_CAP_M) +
    (trip.needs.wheelchair ? WHEELCHAIR_PRIORITY_M : 0)
  );
}
