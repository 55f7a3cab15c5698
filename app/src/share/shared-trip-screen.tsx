import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { isFinal } from '../sync/errors.ts';
import { useText } from '../text/language.tsx';
import { Logo } from '../ui/logo.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState, FailedState, LoadingState } from '../ui/states.tsx';
import { SharedTripMap } from './shared-trip-map.tsx';
import { sharedTripText } from './text.ts';
import { useSharedTrip } from './use-shared-trip.ts';

export function SharedTripScreen(): ReactNode {
  const text = useText(sharedTripText);
  const { token } = useLocalSearchParams<{ token: string }>();
  const { trip, error, refetch, isStale } = useSharedTrip(token);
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
    return <SharedTripMap {...trip} status={trip.status} stops={trip.stops} isStale={isStale} />;
  return (
    <Screen>
      <Logo />
      {renderState()}
    </Screen>
  );
}
