import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { CallButton } from '../../calls/call-button.tsx';
import { ShareDialog } from '../../share/share-dialog.tsx';
import { useText } from '../../text/language.tsx';
import { ActionTile } from '../../ui/action-tile.tsx';
import { Row } from '../../ui/layout.tsx';
import { CancelAction } from './cancel-action.tsx';
import { liveText } from './text.ts';

export function ActiveTripActions({ trip }: { trip: Trip }): ReactNode {
  const text = useText(liveText);
  const router = useRouter();
  const [isSharing, setSharing] = useState(false);
  return (
    <Row wrap align="stretch">
      <CallButton tripId={trip.id} callee="driver" />
      <ActionTile icon={Share} label={text.share} onPress={() => setSharing(true)} />
      <ActionTile
        icon={MessageCircle}
        label={text.support}
        onPress={() => router.push(`/support/new?tripId=${trip.id}`)}
      />
      {trip.status !== 'in_progress' && <CancelAction trip={trip} />}
      {isSharing && <ShareDialog tripId={trip.id} onClose={() => setSharing(false)} />}
    </Row>
  );
}
