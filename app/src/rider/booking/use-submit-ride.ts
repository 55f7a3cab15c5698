import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes, type TripRequest } from '@resort-taxi/domain/contract/trips.ts';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { toBookingTimes, type Schedule } from '../../ride-options/schedule.ts';
import { useSync } from '../../sync/context.ts';
import { useOpenTrip } from '../use-open-trip.ts';

type Ride = Omit<TripRequest, 'id'> & { schedule: Schedule };

/** A ride now resolves to its trip. A reservation is saved, and its screen replaces the form. */
export function useSubmitRide(
  reservationId: string | undefined,
): UseMutationResult<Trip | undefined, Error, Ride> {
  const { outbox, reads } = useSync();
  const router = useRouter();
  return useOpenTrip(async (id, { schedule, ...ride }: Ride) => {
    if (schedule.mode === 'now')
      return outbox.attempt(tripRoutes.request, { body: { id, ...ride } });

    const body = { ...ride, ...toBookingTimes(schedule) };
    const reservation = reservationId
      ? await outbox.attempt(bookingRoutes.update, { params: { id: reservationId }, body })
      : await outbox.attempt(bookingRoutes.create, { body: { id, ...body } });
    reads.put(bookingRoutes.get, { params: { id: reservation.id } }, reservation);
    router.dismissTo(`/reservations/${reservation.id}`);
    return undefined;
  });
}
