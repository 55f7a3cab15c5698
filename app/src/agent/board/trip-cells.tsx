import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { useNow } from '../../sync/use-now.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Text } from '../../ui/text.tsx';
import { getSecondsSince } from '../parts/cab-state.ts';
import { CellText } from '../parts/cell-text.tsx';
import { partsText } from '../parts/text.ts';
import { agentTripText } from '../trips/text.ts';
import { boardText } from './text.ts';

const LONG_SEARCH_SECONDS = MINUTE;
const RIDER_LATE_SECONDS = 5 * MINUTE;

export function DriverCell({
  trip,
  isSilent,
}: {
  trip: TripSummary;
  isSilent: boolean;
}): ReactNode {
  const text = useText(boardText);
  const { unassigned } = useText(agentTripText);
  const { cabName } = useText(partsText);
  const { driver, offeredCabNumber } = trip;
  if (!driver) {
    const searchState = trip.isWaitlisted ? text.waitlisted : text.searching;
    const progress = offeredCabNumber === null ? searchState : text.offeredTo(offeredCabNumber);
    return <CellText primary={unassigned} color="warn" secondary={progress} />;
  }
  return (
    <CellText
      primary={driver.name}
      secondary={isSilent ? text.silentCab(driver.cabNumber) : cabName(driver.cabNumber)}
      secondaryColor={isSilent ? 'danger' : 'muted'}
    />
  );
}

/** How long the rider has waited for the cab, or the cab for the rider once it has arrived. */
export function WaitingCell({ trip }: { trip: TripSummary }): ReactNode {
  const text = useText(boardText);
  const format = useFormat();
  const nowMs = useNow();
  const { pickupAt, arrivedAt } = trip;
  // A reservation's wait starts no earlier than its pick-up time.
  const seconds = Math.min(
    getSecondsSince(arrivedAt ?? trip.waitingSince, nowMs),
    pickupAt ? getSecondsSince(pickupAt, nowMs) : Infinity,
  );
  const renderTimer = (secondary: string | null, isOverdue: boolean): ReactNode => (
    <CellText
      align="right"
      primary={format.stopwatch(seconds)}
      secondary={secondary}
      color={isOverdue ? 'danger' : 'ink'}
    />
  );

  if (pickupAt && seconds === 0 && trip.status !== 'in_progress') {
    return (
      <Text variant="caption" weight={500} color="muted" align="right">
        {text.reserved} {format.time(pickupAt)}
      </Text>
    );
  }
  if (pickupAt && !arrivedAt) return renderTimer(text.overdue, true);

  switch (trip.status) {
    case 'requested': {
      const limitSeconds = getSecondsSince(trip.waitingSince, Date.parse(trip.searchEndsAt));
      // A waiting list's search renews itself, so its deadline means nothing to an agent.
      const limit = trip.isWaitlisted ? null : text.outOf(format.stopwatch(limitSeconds));
      return renderTimer(limit, seconds > LONG_SEARCH_SECONDS);
    }
    case 'arrived': {
      const isLate = seconds > RIDER_LATE_SECONDS;
      return renderTimer(isLate ? text.riderLate : text.atPickup, isLate);
    }
    case 'in_progress':
      return (
        <Text variant="caption" weight={500} color="muted">
          {text.onBoard}
        </Text>
      );
    default:
      return renderTimer(null, false);
  }
}
