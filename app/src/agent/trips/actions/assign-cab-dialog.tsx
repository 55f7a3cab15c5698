import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { isActive, type TripStatus } from '@resort-taxi/domain/trip.ts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useText } from '../../../text/language.tsx';
import { FormDialog } from '../../parts/form-dialog.tsx';
import { ReasonField } from '../../parts/reason-field.tsx';
import { useReasonForm, type ReasonValues } from '../../parts/use-reason-form.ts';
import { CabPicker } from './cab-picker.tsx';
import { tripActionText } from './text.ts';

/** Returns the key in `tripActionText` that names assigning a cab to a trip with `status`. */
export function getAssignmentMode(status: TripStatus): 'chooseCab' | 'replaceCab' | 'sendCab' {
  if (status === 'requested') return 'chooseCab';
  return isActive(status) ? 'replaceCab' : 'sendCab';
}

interface AssignmentValues extends ReasonValues {
  driverId: string | null;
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
  const [newTripId] = useState(() => randomUUID());
  // Fixed on mount, so that a driver who accepts meanwhile is not replaced by accident.
  const [mode] = useState(getAssignmentMode(trip.status));
  const reasonForm = useReasonForm<AssignmentValues>(`assign-cab-${trip.bookingId}`, {
    initialValues: { driverId: null, reason: '' },
    isReasonOptional: true,
    onSubmit: assignCab,
    onClose,
  });
  const { form } = reasonForm;

  async function assignCab({ driverId, reason }: AssignmentValues): Promise<void> {
    const params = { id: trip.id };
    if (mode === 'chooseCab') {
      if (!driverId) throw new Error(text.cabMissing);
      await offer.mutateAsync({ params, body: { driverId, reason } });
    } else {
      const body = { id: newTripId, driverId: driverId ?? undefined, reason };
      await redispatch.mutateAsync({ params, body });
      onNewTrip?.(newTripId);
    }
  }

  return (
    <FormDialog
      dialogForm={reasonForm}
      title={text[mode]}
      message={text[`${mode}Hint`]}
      submitLabel={text.sendOffer}
    >
      <CabPicker
        trip={trip}
        hasNearestOption={mode !== 'chooseCab'}
        driverId={form.values.driverId}
        onChange={(driverId) => void form.setFieldValue('driverId', driverId)}
      />
      <ReasonField reasonForm={reasonForm} />
    </FormDialog>
  );
}
