import { billingRoutes, type Bill } from '@resort-taxi/domain/contract/billing.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../sync/use-read.ts';

/** Stays idle while the trip has no receipt. */
export function useBill(trip: Trip): UseQueryResult<Bill> {
  return useRead(billingRoutes.bill, trip.totalCents === null ? null : { params: { id: trip.id } });
}
