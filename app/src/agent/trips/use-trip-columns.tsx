import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { useText } from '../../text/language.tsx';
import { StatusPill } from '../../trip/status-pill.tsx';
import { Text } from '../../ui/text.tsx';
import { CellText } from '../parts/cell-text.tsx';
import type { TableColumn } from '../parts/data-table.tsx';
import { formatPhone } from '../../text/format-phone.ts';
import { StopsCell } from './stops-cell.tsx';
import { agentTripText } from './text.ts';

type TripColumns = Record<'number' | 'status' | 'rider' | 'stops', TableColumn<TripSummary>>;

/** The columns that the live board and the search results share. */
export function useTripColumns(): TripColumns {
  const text = useText(agentTripText);
  return {
    number: {
      title: text.trip,
      width: 54,
      render: ({ number }) => (
        <Text variant="secondary" color="muted" tabular>
          {number}
        </Text>
      ),
    },
    status: {
      title: text.status,
      width: 104,
      render: ({ status }) => <StatusPill status={status} size="small" />,
    },
    rider: {
      title: text.rider,
      flex: 1.1,
      render: ({ rider }) => (
        <CellText
          primary={rider?.name ?? text.streetHail}
          secondary={rider?.phone && formatPhone(rider.phone)}
        />
      ),
    },
    stops: {
      title: text.stops,
      flex: 1.7,
      render: (trip) => <StopsCell trip={trip} />,
    },
  };
}
