import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { usePages } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Column } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { FailedState, LoadingState } from '../ui/states.tsx';
import { supportText } from './text.ts';
import { LinkedTripRow, TripSummaryRow } from './trip-summary-row.tsx';

interface TripFieldProps {
  tripId: string | null;
  onChange: (tripId: string | null) => void;
}

function TripOptions({ onChange }: Pick<TripFieldProps, 'onChange'>): ReactNode {
  const text = useText(supportText);
  const trips = usePages(tripRoutes.list, { query: {} });
  return (
    <Column>
      <ListRow icon={Unlink} title={text.noTrip} onPress={() => onChange(null)} />
      {trips.items.map((trip) => (
        <TripSummaryRow key={trip.id} trip={trip} onPress={() => onChange(trip.id)} />
      ))}
      {trips.isPending && <LoadingState />}
      {trips.error && <FailedState message={trips.error.message} onRetry={trips.refetch} />}
      {trips.hasNextPage && (
        <Button
          variant="link"
          size="compact"
          label={text.moreTrips}
          busy={trips.isFetchingNextPage}
          onPress={trips.loadMore}
        />
      )}
    </Column>
  );
}

/** Selects one of the user's own trips, or none. */
export function TripField({ tripId, onChange }: TripFieldProps): ReactNode {
  const text = useText(supportText);
  const [isOpen, setOpen] = useState(false);
  const openDialog = (): void => setOpen(true);

  function selectTrip(selectedId: string | null): void {
    onChange(selectedId);
    setOpen(false);
  }

  return (
    <>
      {tripId ? (
        <LinkedTripRow tripId={tripId} onPress={openDialog} />
      ) : (
        <ListRow icon={Link} title={text.linkTrip} subtitle={text.optional} onPress={openDialog} />
      )}
      {isOpen && (
        <Dialog title={text.linkTrip} onClose={() => setOpen(false)}>
          <TripOptions onChange={selectTrip} />
        </Dialog>
      )}
    </>
  );
}
