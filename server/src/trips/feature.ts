import { waiveBoardingCodeRoute } from '@resort-taxi/domain/contract/boarding-code.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { quoteRoute } from '@resort-taxi/domain/contract/quotes.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { billChangedJob } from '../billing/bill-change.ts';
import { readReceipt } from '../billing/receipts.ts';
import type { Feature } from '../platform/feature.ts';
import { createActionHandler } from '../platform/http/action-handler.ts';
import type { WorkQuery } from '../platform/sweeps.ts';
import { waiveBoardingCode } from './boarding-code.ts';
import { cancelTrip } from './cancel-trip.ts';
import { resendTrip, tripsChanged } from './change-trip.ts';
import { passDeadlines } from './deadlines.ts';
import { endTrip } from './driver-steps/end-trip.ts';
import { markArrived } from './driver-steps/mark-arrived.ts';
import { measureGaps } from './driver-steps/measure-gaps.ts';
import { startTrip } from './driver-steps/start-trip.ts';
import { readDriverToday } from './driver-today.ts';
import { readLines } from './lines.ts';
import { describeTripMessages } from './messages.ts';
import { alertNearRiders } from './near-alerts.ts';
import { createSignedQuote } from './quote.ts';
import { rateTrip } from './rate-trip.ts';
import { relayPositions } from './relay-positions.ts';
import { requestTrip } from './request-trip.ts';
import { refreshRoutesAhead } from './route-ahead.ts';
import { searchAgain } from './search-again.ts';
import { migrations } from './tables.ts';
import { findTripFor } from './trip-record.ts';
import { listTrips, viewCurrentTrip, viewTrip } from './trip-view.ts';
import { releaseUnusedHold, releaseUnusedHoldJob } from './unused-hold.ts';

const selectOpenTrips: WorkQuery = ({ db }) =>
  db.selectFrom('trips').select('id').where('endedAt', 'is', null);

export const trips: Feature = {
  migrations,
  wire(wiring) {
    const { context, serve, sweep, handleJob, live } = wiring;

    serve(quoteRoute, ({ body }) => createSignedQuote(context, body));
    serve(tripRoutes.request, ({ caller, body }) => requestTrip(context, caller, body));
    serve(tripRoutes.searchAgain, ({ caller, params, body }) =>
      searchAgain(context, caller, params.id, body),
    );
    serve(tripRoutes.arrive, createActionHandler(context, markArrived, viewTrip));
    serve(tripRoutes.start, createActionHandler(context, startTrip, viewTrip));
    serve(waiveBoardingCodeRoute, createActionHandler(context, waiveBoardingCode, viewTrip));
    serve(tripRoutes.measureGaps, ({ caller, params, body }) =>
      measureGaps(context, caller, params.id, body),
    );
    serve(tripRoutes.end, createActionHandler(context, endTrip, viewTrip));
    serve(tripRoutes.cancel, createActionHandler(context, cancelTrip, viewTrip));
    serve(tripRoutes.rate, createActionHandler(context, rateTrip, viewTrip));

    serve(tripRoutes.list, ({ caller, query }) => listTrips(context, caller, query));
    serve(tripRoutes.current, async ({ caller }) => ({
      trip: await viewCurrentTrip(context, caller),
    }));
    serve(tripRoutes.get, ({ caller, params }) => viewTrip(context, caller, params.id));
    serve(tripRoutes.lines, ({ caller, params }) => readLines(context, caller, params.id));
    serve(tripRoutes.receipt, async ({ caller, params }) =>
      readReceipt(context, (await findTripFor(context, caller, params.id)).id),
    );
    serve(driverRoutes.today, ({ caller }) => readDriverToday(context, caller.id));

    describeTripMessages(context, live.inbox);
    relayPositions(wiring);
    sweep(passDeadlines, { whenAny: selectOpenTrips });
    sweep(refreshRoutesAhead, { whenAny: selectOpenTrips, wakeOn: [tripsChanged] });
    sweep(alertNearRiders, { whenAny: selectOpenTrips });
    handleJob(releaseUnusedHoldJob, releaseUnusedHold, { mostAttempts: Infinity });
    handleJob(billChangedJob, resendTrip);
  },
};
