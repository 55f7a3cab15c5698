import type { BoardCab } from '@resort-taxi/domain/contract/board.ts';
import type { Position } from '@resort-taxi/domain/contract/trip.ts';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useSync } from '../../sync/context.ts';
import { LARGE_FLEET_SIZE } from '../../ui/map/moving-cars.ts';
import { getCabState, type CabState } from '../parts/cab-state.ts';

const BATCH_MS = 50;
const LARGE_FLEET_BATCH_MS = 500;

export interface LiveCab extends BoardCab {
  state: CabState;
}

/** The newest streamed position by driver id, updated at most once per `batchMs`. */
function useStreamedPositions(batchMs: number): ReadonlyMap<string, Position> {
  const { live } = useSync();
  const [positions, setPositions] = useState<ReadonlyMap<string, Position>>(new Map());
  useEffect(() => live.watchFleet(), [live]);
  useEffect(() => {
    const pending: [string, Position][] = [];
    const flushPending = (): void => {
      const batch = pending.splice(0);
      startTransition(() => setPositions((previous) => new Map([...previous, ...batch])));
    };
    return live.onMessage((message) => {
      if (message.type !== 'cabs') return;
      if (pending.length === 0) setTimeout(flushPending, batchMs);
      for (const cab of message.cabs) pending.push([cab.driverId, cab]);
    });
  }, [live, batchMs]);
  return positions;
}

/** Returns `cabs` with their newest positions and their states at `nowMs`. */
export function useLiveCabs(cabs: BoardCab[], nowMs: number): LiveCab[] {
  const positions = useStreamedPositions(
    cabs.length > LARGE_FLEET_SIZE ? LARGE_FLEET_BATCH_MS : BATCH_MS,
  );
  return useMemo(
    () =>
      cabs.map((cab) => {
        const streamed = positions.get(cab.driverId);
        const isNewer = streamed && (!cab.position || streamed.at > cab.position.at);
        const updatedCab = isNewer ? { ...cab, position: streamed } : cab;
        return { ...updatedCab, state: getCabState(updatedCab, nowMs) };
      }),
    [cabs, positions, nowMs],
  );
}
