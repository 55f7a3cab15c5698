import { agentTripRoutes, tripCompletionSchema } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useFormat } from '../../../text/format.ts';
import { useText } from '../../../text/language.tsx';
import { Switch } from '../../../ui/switch.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { ReasonDialog } from '../../parts/reason-dialog.tsx';
import { tripActionText } from './text.ts';

interface CompleteTripDialogProps {
  trip: Trip;
  onClose: () => void;
}

export function CompleteTripDialog({ trip, onClose }: CompleteTripDialogProps): ReactNode {
  const text = useText(tripActionText);
  const format = useFormat();
  const complete = useWrite(agentTripRoutes.complete);
  const initialMinutes = String(trip.estimate?.minutes ?? '');
  const [minutesInput, setMinutesInput] = useState(initialMinutes);
  const [reachedDestination, setReachedDestination] = useState(true);
  const minutes = tripCompletionSchema.shape.minutes.safeParse(Number(minutesInput)).data;

  async function completeTrip(reason: string): Promise<void> {
    if (minutes === undefined) throw new Error(text.minutesInvalid);
    const body = { minutes, reachedDestination, reason };
    await complete.mutateAsync({ params: { id: trip.id }, body });
  }

  return (
    <ReasonDialog
      draftKey={`complete-trip-${trip.id}`}
      hasOtherEdits={minutesInput !== initialMinutes}
      title={text.complete}
      message={text.completeHint}
      confirmLabel={text.complete}
      onConfirm={completeTrip}
      onClose={onClose}
    >
      <TextField
        label={text.minutes}
        hint={text.minutesHint(format.time(trip.startedAt ?? trip.requestedAt))}
        error={minutesInput !== '' && minutes === undefined ? text.minutesInvalid : null}
        size="desktop"
        inputMode="numeric"
        maxLength={4}
        value={minutesInput}
        onChangeText={setMinutesInput}
      />
      {trip.dropoff && (
        <Switch
          label={text.reachedDestination}
          hint={text.reachedDestinationHint}
          value={reachedDestination}
          onChange={setReachedDestination}
        />
      )}
    </ReasonDialog>
  );
}
