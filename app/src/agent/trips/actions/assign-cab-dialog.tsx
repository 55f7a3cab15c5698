import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { isActive, type TripStatus } from '@resort-taxi/domain/trip.ts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useText } from '../../../text/language.tsx';
import { ReasonDialog } from '../../parts/reason-dialog.tsx';
import { CabPicker } from './cab-picker.tsx';
import { tripActionText } from './text.ts';

/** Returns the key in `tripActionText` that names assigning a cab to a trip with `status`. */
export function getAssignmentMode(status: TripStatus): 'chooseCab' | 'replaceCab' | 'sendCab' {
  if (status === 'requested') return 'chooseCab';
  return isActive(status) ? 'replaceCab' : 'sendCab';
}

interface AssignCabDialogProps {
  trip: TripSummary;
  /** Called when the assignment continues the booking in a new trip. */
  onNewTrip?: (tripId: string) => void;
  onClose: () => void;
}

export function AssignCabDialog({ trip, onNewTrip, onClose }: AssignCabDialogProps): ReactNode {
  const text = useText(tripActionText);
  const offer = useWrite(agentTripRoutes.offer);
  const redispatch = useWrite(agentTripRoutes.redispatch);
  const [driverId, setDriverId] = useState<string>();
  const [newTripId] = useState(() => randomUUID());
  // Fixed on mount, so that a driver who accepts meanwhile is not replaced by accident.
  const [mode] = useState(getAssignmentMode(trip.status));

  async function assignCab(reason: string): Promise<void> {
    const params = { id: trip.id };
    if (mode === 'chooseCab') {
      if (!driverId) throw new Error(text.cabMissing);
      await offer.mutateAsync({ params, body: { driverId, reason } });
    } else {
      await redispatch.mutateAsync({ params, body: { id: newTripId, driverId, reason } });
      onNewTrip?.(newTripId);
    }
  }

  return (
    <ReasonDialog
      draftKey={`assign-cab-${trip.bookingId}`}
      isReasonOptional
      title={text[mode]}
      message={text[`${mode}Hint`]}
      confirmLabel={text.sendOffer}
      onConfirm={assignCab}
      onClose={onClose}
    >
      <CabPicker
        trip={trip}
        hasNearestOption={mode !== 'chooseCab'}
        driverId={driverId}
        onChange={setDriverId}
      />
    </ReasonDialog>
  );
}
