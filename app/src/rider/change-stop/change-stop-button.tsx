import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { canChangeStop } from '@resort-taxi/domain/stop-change.ts';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { stopChangeText } from '../../trip/stop-change-text.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { StopMark } from '../../ui/stops.tsx';

const stops: Stop[] = ['pickup', 'dropoff'];

/** Asks which stop to change while both can, and afterwards goes straight to the destination. */
export function ChangeStopButton({ trip }: { trip: Trip }): ReactNode {
  const text = useText(stopChangeText);
  const router = useRouter();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const canMovePickup = canChangeStop(trip.status, 'pickup');

  function openChangeScreen(stop: Stop): void {
    setMenuOpen(false);
    router.push(`/trips/change-stop?tripId=${trip.id}&stop=${stop}`);
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        variant="soft"
        color="accent"
        label={canMovePickup ? text.menuTitle : text.title.dropoff}
        onPress={() => (canMovePickup ? setMenuOpen(true) : openChangeScreen('dropoff'))}
      />
      {isMenuOpen && canMovePickup && (
        <Dialog title={text.menuTitle} onClose={() => setMenuOpen(false)}>
          <Column>
            {stops.map((stop) => (
              <ListRow
                key={stop}
                leading={<StopMark kind={stop} />}
                title={text.title[stop]}
                subtitle={trip[stop]?.label}
                onPress={() => openChangeScreen(stop)}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}
