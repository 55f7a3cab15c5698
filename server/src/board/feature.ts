import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { cabsChanged } from '../drivers/drivers.ts';
import type { Feature } from '../platform/feature.ts';
import { tripsChanged } from '../trips/change-trip.ts';
import { offerToCab, redispatchTrip } from './assign-cab.ts';
import { billFromTrack } from './bill-from-track.ts';
import { completeForDriver } from './complete-for-driver.ts';
import { expireNoDriverItems } from './expire-attention.ts';
import { clearAttentionItem, takeAttentionItem } from './handle-attention.ts';
import { listAttentionItems } from './list-attention.ts';
import { listBoardCabs, listOpenTrips } from './live-board.ts';
import {
  MONITOR_INTERVAL_SECONDS,
  raiseTripProblems,
  resolveTripProblems,
} from './monitor-trips.ts';
import { retryCapture } from './retry-capture.ts';
import { searchTrips } from './search-trips.ts';
import { migrations } from './tables.ts';
import { readTripDetail } from './trip-detail.ts';

export const board: Feature = {
  migrations,
  wire({ context, serve, sweep }) {
    serve(boardRoutes.get, async () => {
      const [trips, cabs] = await Promise.all([listOpenTrips(context), listBoardCabs(context)]);
      return { trips, cabs };
    });
    serve(boardRoutes.listAttention, () => listAttentionItems(context));
    serve(boardRoutes.takeAttention, ({ caller, params }) =>
      takeAttentionItem(context, caller, params.id),
    );
    serve(boardRoutes.clearAttention, ({ caller, params, body }) =>
      clearAttentionItem(context, caller, params.id, body.reason),
    );

    serve(agentTripRoutes.search, ({ query }) => searchTrips(context, query));
    serve(agentTripRoutes.detail, ({ caller, params }) =>
      readTripDetail(context, caller, params.id),
    );
    serve(agentTripRoutes.offer, ({ caller, params, body }) =>
      offerToCab(context, caller, params.id, body),
    );
    serve(agentTripRoutes.redispatch, async ({ caller, params, body }) => {
      await redispatchTrip(context, caller, params.id, body);
      return { tripId: body.id };
    });
    serve(agentTripRoutes.complete, ({ caller, params, body }) =>
      completeForDriver(context, caller, params.id, body),
    );
    serve(agentTripRoutes.bill, async ({ caller, params, body }) => ({
      tripId: await billFromTrack(context, caller, params.id, body.reason),
    }));
    serve(agentTripRoutes.retryCapture, ({ caller, params }) =>
      retryCapture(context, caller, params.id),
    );

    sweep(raiseTripProblems, { everySeconds: MONITOR_INTERVAL_SECONDS });
    sweep(resolveTripProblems, {
      everySeconds: MONITOR_INTERVAL_SECONDS,
      wakeOn: [tripsChanged, cabsChanged],
    });
    sweep(expireNoDriverItems, { everySeconds: MINUTE });
  },
};
