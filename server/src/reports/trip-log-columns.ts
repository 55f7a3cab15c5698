import type { TripLogRow } from '@resort-taxi/domain/contract/reports.ts';
import { MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import { formatTownTimestamp, type CsvColumn } from './csv.ts';

function getAnswerSeconds({ requestedAt, acceptedAt }: TripLogRow): number | null {
  if (!acceptedAt) return null;
  return Math.round(secondsBetween(new Date(requestedAt), new Date(acceptedAt)));
}

/** Covers the trip data that BC asks of licensees. It is not the province's submission format. */
export const tripLogColumns: CsvColumn<TripLogRow>[] = [
  { header: 'trip_number', getValue: (row) => row.number },
  { header: 'trip_id', getValue: (row) => row.id },
  { header: 'shift_id', getValue: (row) => row.shiftId },
  { header: 'plate', getValue: (row) => row.plate },
  { header: 'status', getValue: (row) => row.status },
  { header: 'cancelled_by', getValue: (row) => row.cancelledBy },
  { header: 'trip_type', getValue: (row) => (row.wheelchair ? 'accessible' : 'conventional') },
  { header: 'hail_type', getValue: (row) => row.hailType },
  { header: 'pre_booked', getValue: (row) => row.kind === 'reservation' },
  { header: 'service_animal', getValue: (row) => row.serviceAnimal },
  { header: 'passengers', getValue: (row) => row.passengerCount },
  { header: 'requested_at', getValue: (row) => formatTownTimestamp(row.requestedAt) },
  { header: 'requested_lat', getValue: (row) => row.requestedPosition?.lat },
  { header: 'requested_lng', getValue: (row) => row.requestedPosition?.lng },
  { header: 'answer_seconds', getValue: getAnswerSeconds },
  { header: 'assigned_at', getValue: (row) => formatTownTimestamp(row.acceptedAt) },
  { header: 'assigned_lat', getValue: (row) => row.acceptedPosition?.lat },
  { header: 'assigned_lng', getValue: (row) => row.acceptedPosition?.lng },
  { header: 'pickup_arrived_at', getValue: (row) => formatTownTimestamp(row.arrivedAt) },
  { header: 'pickup_departed_at', getValue: (row) => formatTownTimestamp(row.startedAt) },
  { header: 'pickup_lat', getValue: (row) => row.pickupPosition?.lat },
  { header: 'pickup_lng', getValue: (row) => row.pickupPosition?.lng },
  { header: 'ended_at', getValue: (row) => formatTownTimestamp(row.endedAt) },
  { header: 'dropoff_arrived_at', getValue: (row) => formatTownTimestamp(row.dropoffArrivedAt) },
  {
    header: 'dropoff_departed_at',
    getValue: (row) => (row.status === 'completed' ? formatTownTimestamp(row.endedAt) : null),
  },
  { header: 'dropoff_lat', getValue: (row) => row.dropoffPosition?.lat },
  { header: 'dropoff_lng', getValue: (row) => row.dropoffPosition?.lng },
  {
    header: 'duration_minutes',
    getValue: (row) => row.seconds && Math.round(row.seconds / MINUTE),
  },
  { header: 'distance_km', getValue: (row) => row.distanceKm },
  { header: 'total', getValue: (row) => row.totalCents, isMoney: true },
];
