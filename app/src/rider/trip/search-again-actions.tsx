import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useSync } from '../../sync/context.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { useOpenTrip } from '../use-open-trip.ts';
import { liveText } from './text.ts';

/** After a search that found nobody, or a driver's cancel. */
export function SearchAgainActions({ trip }: { trip: Trip }): ReactNode {
  const text = useText(liveText);
  const router = useRouter();
  const { outbox } = useSync();
  const search = useOpenTrip((id, endedId: string) =>
    outbox.attempt(tripRoutes.searchAgain, { params: { id: endedId }, body: { id } }),
  );
  return (
    <>
      {search.error && <Banner tone="danger" title={search.error.message} />}
      <Button
        label={trip.status === 'no_driver' ? text.retry : text.findAnother}
        busy={search.isPending}
        onPress={() => search.mutate(trip.id, { onSuccess: ({ id }) => router.setParams({ id }) })}
      />
      <Button
        label={text.goBack}
        variant="secondary"
        size="compact"
        onPress={() => router.dismissTo('/ride')}
      />
    </>
  );
}
