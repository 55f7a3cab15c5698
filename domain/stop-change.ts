import type { Stop } from './service-area.ts';
import { isApproaching, isOpen, type TripStatus } from './trip.ts';

/** A rider may correct the pin, but not send the cab across town. Agents have neither limit. */
export const MAX_PICKUP_MOVE_M = 500;
export const MAX_PICKUP_MOVES = 3;

/** The pick-up can move until the cab arrives, and the destination until the trip ends. */
export function canChangeStop(status: TripStatus, stop: Stop): boolean {
  return stop === 'pickup' ? status === 'requested' || isApproaching(status) : isOpen(status);
}
