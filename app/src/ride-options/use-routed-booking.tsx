import { bookingRoutes, type Booking } from '@resort-taxi/domain/contract/bookings.ts';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { isFinal } from '../sync/errors.ts';
import { useRead } from '../sync/use-read.ts';
import { EmptyState, FailedState, LoadingState } from '../ui/states.tsx';

/** Reads the booking named by the route's `id`. Without a booking, `fallback` shows the reason. */
export function useRoutedBooking(notFoundTitle: string): {
  booking?: Booking;
  fallback?: ReactNode;
} {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: booking, error, refetch } = useRead(bookingRoutes.get, { params: { id } });
  if (booking) return { booking };
  if (!error) return { fallback: <LoadingState /> };
  if (isFinal(error)) return { fallback: <EmptyState icon={SearchX} title={notFoundTitle} /> };
  return { fallback: <FailedState message={error.message} onRetry={refetch} /> };
}
