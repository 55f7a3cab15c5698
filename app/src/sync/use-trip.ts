import { dispatchRoutes, type Offer } from '@resort-taxi/domain/contract/dispatch.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isActive } from '@resort-taxi/domain/trip.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSync } from './context.ts';
import { useRead } from './use-read.ts';

/** One trip, live, with its cab's position and ETA. */
export function useTrip(id: string, { keepPrevious = false } = {}): UseQueryResult<Trip> {
  const { live } = useSync();
  const result = useRead(tripRoutes.get, { params: { id } }, { keepPrevious });
  const hasCab = result.data !== undefined && isActive(result.data.status);
  useEffect(() => (hasCab ? live.watchTrip(id) : undefined), [live, id, hasCab]);
  return result;
}

/** The rider's or driver's open trip. */
export function useCurrentTrip(): UseQueryResult<Trip | null> {
  const { reads } = useSync();
  return useQuery({ ...reads.options(tripRoutes.current, {}), select: ({ trip }) => trip });
}

/** The request that waits for this driver's answer. */
export function useOffer(): UseQueryResult<Offer | null> {
  const { reads } = useSync();
  return useQuery({ ...reads.options(dispatchRoutes.offer, {}), select: ({ offer }) => offer });
}
