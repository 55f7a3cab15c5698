import type { TripDetail } from '@resort-taxi/domain/contract/agent-trips.ts';
import { canRedispatch } from '@resort-taxi/domain/redispatch.ts';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../../sync/use-now.ts';
import { useText } from '../../../text/language.tsx';
import { ActionButton } from '../../parts/action-button.tsx';
import { AssignCabDialog, getAssignmentMode } from './assign-cab-dialog.tsx';
import { CancelTripDialog } from './cancel-trip-dialog.tsx';
import { CompleteTripDialog } from './complete-trip-dialog.tsx';
import { RetryCaptureButton } from './retry-capture-button.tsx';
import { tripActionText } from './text.ts';

/** The buttons for the actions that the trip's state allows, with their dialogs. */
export function TripActions({ detail: { trip, summary } }: { detail: TripDetail }): ReactNode {
  const text = useText(tripActionText);
  const router = useRouter();
  const now = new Date(useNow(60_000));
  const [dialog, setDialog] = useState<'assign' | 'cancel' | 'complete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      {(trip.status === 'requested' || canRedispatch(trip, now)) && (
        <ActionButton
          label={text[getAssignmentMode(trip.status)]}
          onPress={() => setDialog('assign')}
        />
      )}
      {trip.status === 'in_progress' && (
        <ActionButton label={text.complete} onPress={() => setDialog('complete')} />
      )}
      {trip.paymentMethod === 'card' && trip.paymentStatus === 'failed' && (
        <RetryCaptureButton tripId={trip.id} />
      )}
      {!trip.startedAt && !trip.endedAt && (
        <ActionButton variant="danger" label={text.cancel} onPress={() => setDialog('cancel')} />
      )}

      {dialog === 'assign' && (
        <AssignCabDialog
          trip={summary}
          onNewTrip={(id) => router.setParams({ id })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'cancel' && <CancelTripDialog trip={summary} onClose={closeDialog} />}
      {dialog === 'complete' && <CompleteTripDialog trip={trip} onClose={closeDialog} />}
    </>
  );
}
