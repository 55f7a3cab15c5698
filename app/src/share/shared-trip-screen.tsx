import { sharingRoutes, type SharedTrip } from '@resort-taxi/domain/contract/sharing.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useSync } from '../sync/context.ts';
import { isFinal } from '../sync/errors.ts';
import { useText } from '../text/language.tsx';
import { Logo } from '../ui/logo.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState, FailedState, LoadingState } from '../ui/states.tsx';
import { SharedTripMap } from './shared-trip-map.tsx';
import { sharedTripText } from './text.ts';

const POLL_INTERVAL_MS = 2000;

/** Polls, because a viewer has no session for the live socket. The result is never persisted. */
function useSharedTrip(token: string): UseQueryResult<SharedTrip> {
  const { api, clock } = useSync();
  return useQuery({
    queryKey: ['shared-trip', token],
    async queryFn() {
      const sentAt = performance.now();
      const trip = await api.call(sharingRoutes.getSharedTrip, { params: { token } });
      clock.heard(trip.now, performance.now() - sentAt);
      return trip;
    },
    gcTime: 0,
    refetchInterval: ({ state }) =>
      isFinal(state.error) || state.data?.status === 'completed' ? false : POLL_INTERVAL_MS,
  });
}

export function SharedTripScreen(): ReactNode {
  const text = useText(sharedTripText);
  const { token } = useLocalSearchParams<{ token: string }>();
  const { data: trip, error, refetch } = useSharedTrip(token);
  const isLinkInvalid = isFinal(error);

  function renderState(): ReactNode {
    if (isLinkInvalid)
      return <EmptyState icon={Unlink} title={text.notFound} message={text.notFoundHint} />;
    if (!trip)
      return error ? <FailedState message={error.message} onRetry={refetch} /> : <LoadingState />;

    const title = text.titles[trip.status ?? 'scheduled'];
    if (trip.status === null)
      return <EmptyState icon={CalendarClock} title={title} message={text.scheduledHint} />;
    if (trip.status === 'completed')
      return <EmptyState icon={CircleCheck} tone="ok" title={title} message={text.completedHint} />;
    return <EmptyState icon={CircleX} tone="warn" title={title} message={text.interruptedHint} />;
  }

  if (trip?.status && trip.stops && !isLinkInvalid)
    return (
      <SharedTripMap {...trip} status={trip.status} stops={trip.stops} isStale={error !== null} />
    );
  return (
    <Screen>
      <Logo />
      {renderState()}
    </Screen>
  );
}
