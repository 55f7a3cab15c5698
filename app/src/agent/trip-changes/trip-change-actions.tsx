import { waiveBoardingCodeRoute } from '@resort-taxi/domain/contract/boarding-code.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { canChangeStop } from '@resort-taxi/domain/stop-change.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import { useState, type ReactNode } from 'react';
import { ShareDialog } from '../../share/share-dialog.tsx';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { stopChangeText } from '../../trip/stop-change-text.ts';
import { ActionButton } from '../parts/action-button.tsx';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { ChangeStopDialog } from './change-stop-dialog.tsx';
import { tripChangesText } from './text.ts';

/** What an agent can do on the rider's behalf while a trip is open. */
export function TripChangeActions({ trip }: { trip: Trip }): ReactNode {
  const text = useText(tripChangesText);
  const { title } = useText(stopChangeText);
  const waiveCode = useWrite(waiveBoardingCodeRoute);
  const [dialog, setDialog] = useState<Stop | 'share' | 'waive' | null>(null);
  const closeDialog = (): void => setDialog(null);
  if (!isOpen(trip.status)) return null;

  return (
    <>
      {canChangeStop(trip.status, 'pickup') && (
        <ActionButton label={title.pickup} onPress={() => setDialog('pickup')} />
      )}
      <ActionButton label={title.dropoff} onPress={() => setDialog('dropoff')} />
      <ActionButton label={text.trackingLink} onPress={() => setDialog('share')} />
      {trip.boarding && <ActionButton label={text.waiveCode} onPress={() => setDialog('waive')} />}

      {(dialog === 'pickup' || dialog === 'dropoff') && (
        <ChangeStopDialog trip={trip} stop={dialog} onClose={closeDialog} />
      )}
      {dialog === 'share' && <ShareDialog tripId={trip.id} onClose={closeDialog} />}
      {dialog === 'waive' && (
        <ReasonDialog
          draftKey={`waive-code-${trip.bookingId}`}
          title={text.waiveCode}
          message={text.waiveCodeMessage}
          confirmLabel={text.waiveCode}
          onConfirm={(reason) =>
            waiveCode.mutateAsync({ params: { id: trip.id }, body: { reason } })
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
