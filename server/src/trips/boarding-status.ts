import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { TripRecord, Viewer } from './trip-record.ts';

export const MAX_WRONG_CODES = 5;

type BoardingColumns = Pick<
  TripRecord,
  'riderId' | 'boardingCode' | 'wrongBoardingCodes' | 'startedAt' | 'endedAt'
>;

export function isBoardingLocked({ wrongBoardingCodes }: BoardingColumns): boolean {
  return wrongBoardingCodes.length >= MAX_WRONG_CODES;
}

export function viewBoarding(viewer: Viewer, trip: BoardingColumns): Trip['boarding'] {
  if (!trip.boardingCode || trip.startedAt || trip.endedAt) return null;
  const code = viewer.id === trip.riderId ? trip.boardingCode : null;
  return { code, isLocked: isBoardingLocked(trip) };
}
