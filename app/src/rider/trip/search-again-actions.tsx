import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSync } from '../../sync/context.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { useOpenTrip } from '../use-open-trip.ts';
import { waitlistText } from '../waiting-list/text.ts';
import { useCanKeepPosition } from '../waiting-list/use-can-keep-position.ts';
import { liveText } from './text.ts';

/** After a search that found nobody, or a driver's cancel. */
export function SearchAgainActions({ trip }: { trip: Trip }): ReactNode {
  const text = useText(liveText);
  const waitlist = useText(waitlistText);
  const router = useRouter();
  const { outbox } = useSync();
  const canKeepPosition = useCanKeepPosition(trip);
  const search = useOpenTrip((id, joinWaitlist: boolean) =>
    outbox.attempt(tripRoutes.searchAgain, { params: { id: trip.id }, body: { id, joinWaitlist } }),
  );
  const isJoining = search.isPending && search.variables;
  const isRetrying = search.isPending && !search.variables;

  function startSearch({ joinWaitlist }: { joinWaitlist: boolean }): void {
    search.mutate(joinWaitlist, { onSuccess: ({ id }) => router.setParams({ id }) });
  }

  return (
    <>
      {search.error && <Banner tone="danger" title={search.error.message} />}
      {trip.status === 'no_driver' ? (
        <Row wrap>
          <Button
            label={text.retry}
            variant="secondary"
            style={styles.choice}
            busy={isRetrying}
            disabled={isJoining}
            onPress={() => startSearch({ joinWaitlist: false })}
          />
          <Button
            label={canKeepPosition ? waitlist.keepPlace : waitlist.join}
            style={styles.choice}
            busy={isJoining}
            disabled={isRetrying}
            onPress={() => startSearch({ joinWaitlist: true })}
          />
        </Row>
      ) : (
        <Button
          label={text.findAnother}
          busy={search.isPending}
          onPress={() => startSearch({ joinWaitlist: trip.waitlistEndsAt !== null })}
        />
      )}
      <Button
        label={text.goBack}
        variant="secondary"
        size="compact"
        onPress={() => router.dismissTo('/ride')}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
