import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { standAdviceRoute, type StandAdvice } from '@resort-taxi/domain/contract/positioning.ts';
import { useStore } from 'zustand';
import { useRead } from '../../sync/use-read.ts';
import { useShift } from '../shift/context.ts';

/** Null while the driver is offline or on a break, and until the server's first advice arrives. */
export function useStandAdvice(): StandAdvice | null {
  const isOnline = useStore(useShift().duty.state, (state) => state.isOnline);
  const isOnBreak = Boolean(useRead(driverRoutes.status, {}).data?.breakStartedAt);
  return useRead(standAdviceRoute, isOnline && !isOnBreak ? {} : null).data?.advice ?? null;
}
