import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { Fare } from '@resort-taxi/domain/fare.ts';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSync } from '../../sync/context.ts';
import { useNow } from '../../sync/use-now.ts';
import { useShift } from '../shift/context.ts';
import { getPendingExtraRoadMetres } from '../shift/unsent.ts';
import { fareFor, meteredMetres } from './phone-meter.ts';

export function usePhoneFare(trip: Trip): Fare {
  const fixes = useStore(useShift().job.state, (state) => state.fixes);
  const metres = useMemo(() => meteredMetres(trip, fixes), [trip, fixes]);
  const extraRoadMetres = useStore(useSync().outbox.state, ({ pending }) =>
    getPendingExtraRoadMetres(pending, trip.id),
  );
  return fareFor(trip, metres + extraRoadMetres, useNow());
}
