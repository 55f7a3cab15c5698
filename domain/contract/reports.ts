import { z } from 'zod';
import { tripStatuses } from '../trip.ts';
import { ledgerTotalsSchema } from './billing.ts';
import { paymentMethods } from './config.ts';
import { byId, cents, id, instant, latLng, page, pageQuery } from './fields.ts';
import { route } from './route.ts';
import { bookingKinds } from './trip.ts';

/** Town dates, both inclusive. */
export const dateRangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before "from"' });
export type DateRange = z.infer<typeof dateRangeSchema>;

const seriesQuery = dateRangeSchema.safeExtend({ period: z.enum(['day', 'month']).default('day') });
export type SeriesQuery = z.infer<typeof seriesQuery>;

const listQuery = dateRangeSchema.safeExtend(pageQuery.shape);
export type ListQuery = z.infer<typeof listQuery>;

/** A period is identified by its first town date. Periods without data are omitted. */
const periodDate = { date: z.string() };

const revenueReportSchema = z.object({
  totals: ledgerTotalsSchema,
  periods: z.array(ledgerTotalsSchema.extend(periodDate)),
});
export type RevenueReport = z.infer<typeof revenueReportSchema>;

const driverSchema = z.object({ driverId: id, driverName: z.string(), cabNumber: z.int() });

const driverTotalsSchema = driverSchema.extend(ledgerTotalsSchema.shape);
export type DriverTotals = z.infer<typeof driverTotalsSchema>;

const statementSchema = driverSchema.extend(revenueReportSchema.shape);
export type DriverStatement = z.infer<typeof statementSchema>;

const waitStatisticsSchema = z.object({
  pickupCount: z.int(),
  medianSeconds: z.int().nullable(),
  p90Seconds: z.int().nullable(),
  maxSeconds: z.int().nullable(),
});
export type WaitStatistics = z.infer<typeof waitStatisticsSchema>;

const waitReportSchema = z.object({
  totals: waitStatisticsSchema,
  periods: z.array(waitStatisticsSchema.extend(periodDate)),
});
export type WaitReport = z.infer<typeof waitReportSchema>;

const hourlyRequestsSchema = z.object({
  /** Town time, 0 to 23. */
  hour: z.int(),
  requestCount: z.int(),
  noDriverCount: z.int(),
  /** The rider cancelled before any driver accepted. */
  abandonedCount: z.int(),
  /** A driver or agent cancelled and no other cab followed. */
  companyCancelledCount: z.int(),
});
export type HourlyRequests = z.infer<typeof hourlyRequestsSchema>;

const receiptRowSchema = z.object({
  number: z.int(),
  issuedAt: instant,
  tripId: id,
  tripNumber: z.int(),
  cabNumber: z.int().nullable(),
  pickup: z.string().nullable(),
  dropoff: z.string().nullable(),
  distanceKm: z.number(),
  paymentMethod: z.enum(paymentMethods),
  cancelFeeCents: cents,
  taxCents: cents,
  totalCents: cents,
  /** As of now, regardless of the date range. */
  creditedCents: cents,
  owingCents: cents,
});
export type ReceiptRow = z.infer<typeof receiptRowSchema>;

const creditNoteRowSchema = z.object({
  number: z.int(),
  issuedAt: instant,
  receiptNumber: z.int(),
  tripId: id,
  taxCents: cents,
  totalCents: cents,
  refundCents: cents,
  agentName: z.string(),
  reason: z.string().nullable(),
});
export type CreditNoteRow = z.infer<typeof creditNoteRowSchema>;

const tripLogRowSchema = z.object({
  id,
  number: z.int(),
  shiftId: z.int().nullable(),
  plate: z.string().nullable(),
  kind: z.enum(bookingKinds),
  hailType: z.enum(['app', 'phone', 'street']),
  status: z.enum(tripStatuses),
  cancelledBy: z.string().nullable(),
  passengerCount: z.int(),
  wheelchair: z.boolean(),
  serviceAnimal: z.boolean(),
  requestedAt: instant,
  acceptedAt: instant.nullable(),
  arrivedAt: instant.nullable(),
  startedAt: instant.nullable(),
  /** When the cab came to its final stop, before the passenger paid and the driver tapped End. */
  dropoffArrivedAt: instant.nullable(),
  endedAt: instant.nullable(),
  requestedPosition: latLng.nullable(),
  acceptedPosition: latLng.nullable(),
  /** The cab's fix at Start and at End, or the booked stop if the trip has no track. */
  pickupPosition: latLng.nullable(),
  dropoffPosition: latLng.nullable(),
  distanceKm: z.number().nullable(),
  seconds: z.int().nullable(),
  totalCents: cents.nullable(),
});
export type TripLogRow = z.infer<typeof tripLogRowSchema>;

const shiftRowSchema = driverSchema.extend({
  id: z.int(),
  licenceNo: z.string(),
  plate: z.string(),
  startedAt: instant,
  endedAt: instant.nullable(),
});
export type ShiftRow = z.infer<typeof shiftRowSchema>;

const managerReport = { method: 'GET', access: 'manager', topics: ['reports'] } as const;

export const reportRoutes = {
  revenue: route({
    ...managerReport,
    path: '/v1/reports/revenue',
    summary: 'Revenue, GST, tips and payments from the ledger',
    query: seriesQuery,
    response: revenueReportSchema,
  }),
  receipts: route({
    ...managerReport,
    path: '/v1/reports/receipts',
    summary: 'Receipts by issue time',
    query: listQuery,
    response: page(receiptRowSchema),
  }),
  creditNotes: route({
    ...managerReport,
    path: '/v1/reports/credit-notes',
    summary: 'Credit notes by number',
    query: listQuery,
    response: page(creditNoteRowSchema),
  }),
  drivers: route({
    ...managerReport,
    path: '/v1/reports/drivers',
    summary: 'Each driver’s statement totals',
    query: dateRangeSchema,
    response: z.object({ items: z.array(driverTotalsSchema) }),
  }),
  statement: route({
    method: 'GET',
    path: '/v1/drivers/:id/statement',
    summary: 'A driver’s statement, for that driver or a manager',
    access: ['driver', 'agent'],
    params: byId,
    query: seriesQuery,
    response: statementSchema,
    topics: ['reports', 'trips'],
  }),
  waits: route({
    ...managerReport,
    path: '/v1/reports/waits',
    summary: 'Time from an immediate request to the cab’s arrival',
    query: seriesQuery,
    response: waitReportSchema,
  }),
  unserved: route({
    ...managerReport,
    path: '/v1/reports/unserved',
    summary: 'Requests that got no ride, by hour of the day',
    query: dateRangeSchema,
    response: z.object({ items: z.array(hourlyRequestsSchema) }),
  }),
  trips: route({
    ...managerReport,
    path: '/v1/reports/trips',
    summary: 'Trip log by request time',
    query: listQuery,
    response: page(tripLogRowSchema),
  }),
  shifts: route({
    ...managerReport,
    path: '/v1/reports/shifts',
    summary: 'Log of the shifts that overlap the range',
    query: listQuery,
    response: page(shiftRowSchema),
  }),
};

export type CsvRoute = typeof managerReport & {
  path: string;
  summary: string;
  query: typeof seriesQuery;
};

function createCsvRoute({ path, summary }: { path: string; summary: string }): CsvRoute {
  return {
    ...managerReport,
    path: `${path}.csv`,
    summary: `${summary}, as CSV`,
    query: seriesQuery,
  };
}

export const csvRoutes = {
  revenue: createCsvRoute(reportRoutes.revenue),
  receipts: createCsvRoute(reportRoutes.receipts),
  creditNotes: createCsvRoute(reportRoutes.creditNotes),
  drivers: createCsvRoute(reportRoutes.drivers),
  statement: route({
    ...createCsvRoute(reportRoutes.statement),
    access: reportRoutes.statement.access,
    params: byId,
  }),
  waits: createCsvRoute(reportRoutes.waits),
  unserved: createCsvRoute(reportRoutes.unserved),
  trips: createCsvRoute(reportRoutes.trips),
  shifts: createCsvRoute(reportRoutes.shifts),
};

export function getCsvFilename(reportName: string, { from, to }: DateRange): string {
  return `${reportName}_${from}_${to}.csv`;
}
