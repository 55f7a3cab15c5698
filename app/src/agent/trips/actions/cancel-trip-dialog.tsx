import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useText } from '../../../text/language.tsx';
import { ReasonDialog } from '../../parts/reason-dialog.tsx';
import { tripActionText } from './text.ts';

interface CancelTripDialogProps {
  trip: TripSummary;
  onClose: () => void;
}

export function CancelTripDialog({ trip, onClose }: CancelTripDialogProps): ReactNode {
  const text = useText(tripActionText);
  const cancel = useWrite(tripRoutes.cancel);
  return (
    <ReasonDialog
      draftKey={`cancel-trip-${trip.bookingId}`}
      isDestructive
      title={text.cancelTitle(trip.number)}
      message={text.cancelHint}
      confirmLabel={text.cancel}
      onConfirm={(reason) => cancel.mutateAsync({ params: { id: trip.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
