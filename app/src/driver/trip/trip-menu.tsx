import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { CallDispatchButton } from '../../calls/call-dispatch-dialog.tsx';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { hailText } from '../hail/text.ts';
import { VoidHailDialog } from '../hail/void-hail-dialog.tsx';
import { CancelDialog } from './cancel-dialog.tsx';
import { driverTripText } from './text.ts';

export function TripMenu({ trip }: { trip: Trip }): ReactNode {
  const text = useText(driverTripText);
  const { voidHail } = useText(hailText);
  const router = useRouter();
  const [dialog, setDialog] = useState<'menu' | 'cancel' | 'void' | null>(null);
  const closeDialog = (): void => setDialog(null);

  function openSupport(): void {
    closeDialog();
    router.push(`/support/new?tripId=${trip.id}`);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={text.moreActions}
        variant="tile"
        size={56}
        onPress={() => setDialog('menu')}
      />
      {dialog === 'menu' && (
        <Dialog
          title={text.moreActions}
          onClose={closeDialog}
          actions={
            <>
              <Button
                label={text.support}
                icon={MessageCircle}
                variant="secondary"
                onPress={openSupport}
              />
              <CallDispatchButton variant="secondary" />
              {trip.status !== 'in_progress' && (
                <Button
                  label={text.cancelTrip}
                  icon={X}
                  variant="danger"
                  onPress={() => setDialog('cancel')}
                />
              )}
              {trip.kind === 'hail' && (
                <Button
                  label={voidHail}
                  icon={X}
                  variant="danger"
                  onPress={() => setDialog('void')}
                />
              )}
            </>
          }
        />
      )}
      {dialog === 'cancel' && <CancelDialog onClose={closeDialog} />}
      {dialog === 'void' && <VoidHailDialog trip={trip} onClose={closeDialog} />}
    </>
  );
}
