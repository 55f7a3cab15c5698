import { bookingRoutes, type Booking } from '@resort-taxi/domain/contract/bookings.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallback } from '../sync/query-fallback.tsx';
import { useRead } from '../sync/use-read.ts';

/** Reads the booking named by the route's `id`. Without a booking, `fallback` shows the reason. */
export function useRoutedBooking(notFoundTitle: string): {
  booking?: Booking;
  fallback?: ReactNode;
} {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: booking, error, refetch } = useRead(bookingRoutes.get, { params: { id } });
  if (booking) return { booking };
  return { fallback: <QueryFallback query={{ error, refetch }} refusedTitle={notFoundTitle} /> };
}
