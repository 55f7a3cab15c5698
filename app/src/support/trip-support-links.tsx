import type { SupportCategory } from '@resort-taxi/domain/contract/support.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useText } from '../text/language.tsx';
import { Column } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { categoryStyles } from './categories.ts';
import { supportText } from './text.ts';

/** Rows that start a support thread about a trip that has ended. */
export function TripSupportLinks({ trip }: { trip: Trip }): ReactNode {
  const text = useText(supportText);
  const router = useRouter();
  const { role } = useMe();

  function openNewThread(params: { category?: SupportCategory }): void {
    router.navigate({ pathname: '/support/new', params: { tripId: trip.id, ...params } });
  }

  return (
    <Column>
      {trip.status === 'completed' && (
        <ListRow
          icon={categoryStyles.lost_item.icon}
          title={role === 'driver' ? text.foundItem : text.lostItem}
          onPress={() => openNewThread({ category: 'lost_item' })}
        />
      )}
      <ListRow
        icon={categoryStyles.other.icon}
        title={text.tripHelp}
        onPress={() => openNewThread({})}
      />
    </Column>
  );
}
