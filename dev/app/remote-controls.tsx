import { Button, type ButtonProps } from '@resort-taxi/app/ui/button.tsx';
import { Column } from '@resort-taxi/app/ui/layout.tsx';
import { FieldError } from '@resort-taxi/app/ui/text-field.tsx';
import { Text } from '@resort-taxi/app/ui/text.tsx';
import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { nextStop } from '@resort-taxi/domain/trip.ts';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useState, type ReactNode } from 'react';
import type { Remote } from './remote.ts';

const POLL_INTERVAL_MS = 250;

export interface RemoteView {
  remote: Remote;
  user: User | null;
  trip: Trip | null;
  position: LatLng;
}

/** Polls, because a frame can reload and replace its remote at any time. */
export function useRemoteView(getRemote: () => Remote | undefined): RemoteView | undefined {
  const [view, setView] = useState<RemoteView>();
  useEffect(() => {
    const timer = setInterval(() => {
      const remote = getRemote();
      setView(
        remote && {
          remote,
          user: remote.getUser(),
          trip: remote.getTrip(),
          position: remote.location.getPosition(),
        },
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getRemote]);
  return view;
}

export function RemoteButton({
  action,
  ...button
}: ButtonProps & { action: () => Promise<void> }): ReactNode {
  const [state, setState] = useState<{ busy?: boolean; error?: string }>({});

  function runAction(): void {
    setState({ busy: true });
    action().then(
      () => setState({}),
      ({ message }: Error) => setState({ error: message }),
    );
  }

  return (
    <Column gap="xs">
      <Button size="compact" busy={state.busy} onPress={runAction} {...button} />
      <FieldError message={state.error} />
    </Column>
  );
}

export function DriveControl({ view }: { view: RemoteView | undefined }): ReactNode {
  const trip = view?.trip;
  const target = trip && nextStop(trip);
  const isPastPickup = trip?.status === 'arrived' || trip?.status === 'in_progress';
  const metres = target ? metresBetween(view.position, target) : 0;

  function getHint(): string {
    if (!trip) return 'Go online and accept a request first.';
    if (!target) return trip.dropoff ? 'Start the trip first.' : 'This trip has no destination.';
    return metres < 1
      ? `At ${target.label}.`
      : `${(metres / 1000).toFixed(1)} km to ${target.label}.`;
  }

  return (
    <Column gap="xs">
      <RemoteButton
        icon={Navigation}
        label={isPastPickup ? 'Drive to destination' : 'Drive to pick-up'}
        disabled={metres < 1}
        action={async () => view?.remote.driveTo(isPastPickup ? 'dropoff' : 'pickup')}
      />
      <Text variant="secondary" color="muted" tabular numberOfLines={1}>
        {getHint()}
      </Text>
    </Column>
  );
}
