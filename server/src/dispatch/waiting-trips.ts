import { sql } from 'kysely';

// A driver who cancelled an earlier trip of the booking is excluded too.
const excludedDriverIds = sql<string[]>`array(
  select driver_id::text from offers where trip_id = trips.id and outcome in ('declined', 'lapsed')
  union
  select driver_id::text from trips earlier where earlier.booking_id = trips.booking_id and driver_id is not null
)`;

/** The fields of a `WaitingTrip`, selected from `trips` joined to `bookings`. */
export const waitingTripColumns = [
  'trips.id',
  'pickup',
  'dropoff',
  'needs',
  'waitingSince',
  'chosenDriverId',
  excludedDriverIds.as('excludedDriverIds'),
] as const;
