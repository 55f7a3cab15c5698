import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { AssignCabDialog, getAssignmentMode } from '../trips/actions/assign-cab-dialog.tsx';
import { CancelTripDialog } from '../trips/actions/cancel-trip-dialog.tsx';
import { tripActionText } from '../trips/actions/text.ts';
import { agentTripText } from '../trips/text.ts';
import { boardText } from './text.ts';

export function SelectedTripActions({ trip }: { trip: TripSummary }): ReactNode {
  const text = useText(tripActionText);
  const { tripNumber } = useText(agentTripText);
  const { openTrip } = useText(boardText);
  const router = useRouter();
  const [dialog, setDialog] = useState<'assign' | 'cancel' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <Row wrap style={{ flexShrink: 1, marginLeft: 'auto' }}>
      <Text variant="caption">{tripNumber(trip.number)}</Text>
      <ActionButton label={openTrip} onPress={() => router.push(`/agent/trips/${trip.id}`)} />
      {trip.status !== 'in_progress' && (
        <>
          <ActionButton
            label={text[getAssignmentMode(trip.status)]}
            onPress={() => setDialog('assign')}
          />
          <ActionButton variant="danger" label={text.cancel} onPress={() => setDialog('cancel')} />
        </>
      )}
      {dialog === 'assign' && <AssignCabDialog trip={trip} onClose={closeDialog} />}
      {dialog === 'cancel' && <CancelTripDialog trip={trip} onClose={closeDialog} />}
    </Row>
  );
}
