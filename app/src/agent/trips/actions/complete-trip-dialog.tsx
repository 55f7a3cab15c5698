import { agentTripRoutes, tripCompletionSchema } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useFormat } from '../../../text/format.ts';
import { useText } from '../../../text/language.tsx';
import { Switch } from '../../../ui/switch.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { FormDialog } from '../../parts/form-dialog.tsx';
import { ReasonField } from '../../parts/reason-field.tsx';
import { useReasonForm, type ReasonValues } from '../../parts/use-reason-form.ts';
import { tripActionText } from './text.ts';

interface CompletionValues extends ReasonValues {
  minutesInput: string;
  reachedDestination: boolean;
}

function parseMinutes(input: string): number | undefined {
  return tripCompletionSchema.shape.minutes.safeParse(Number(input)).data;
}

interface CompleteTripDialogProps {
  trip: Trip;
  onClose: () => void;
}

export function CompleteTripDialog({ trip, onClose }: CompleteTripDialogProps): ReactNode {
  const text = useText(tripActionText);
  const format = useFormat();
  const complete = useWrite(agentTripRoutes.complete);
  const reasonForm = useReasonForm<CompletionValues>(`complete-trip-${trip.id}`, {
    initialValues: {
      minutesInput: String(trip.estimate?.minutes ?? ''),
      reachedDestination: true,
      reason: '',
    },
    onSubmit: completeTrip,
    onClose,
  });
  const { form } = reasonForm;
  const { minutesInput } = form.values;
  const hasInvalidMinutes = minutesInput !== '' && parseMinutes(minutesInput) === undefined;

  async function completeTrip(values: CompletionValues): Promise<void> {
    const minutes = parseMinutes(values.minutesInput);
    if (minutes === undefined) throw new Error(text.minutesInvalid);
    const body = { minutes, reachedDestination: values.reachedDestination, reason: values.reason };
    await complete.mutateAsync({ params: { id: trip.id }, body });
  }

  return (
    <FormDialog
      dialogForm={reasonForm}
      title={text.complete}
      message={text.completeHint}
      submitLabel={text.complete}
    >
      <TextField
        label={text.minutes}
        hint={text.minutesHint(format.time(trip.startedAt ?? trip.requestedAt))}
        error={hasInvalidMinutes ? text.minutesInvalid : null}
        size="desktop"
        inputMode="numeric"
        maxLength={4}
        value={minutesInput}
        onChangeText={(input) => void form.setFieldValue('minutesInput', input)}
      />
      {trip.dropoff && (
        <Switch
          label={text.reachedDestination}
          hint={text.reachedDestinationHint}
          value={form.values.reachedDestination}
          onChange={(value) => void form.setFieldValue('reachedDestination', value)}
        />
      )}
      <ReasonField reasonForm={reasonForm} />
    </FormDialog>
  );
}
