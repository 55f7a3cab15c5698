import { isOpen } from '@resort-taxi/domain/trip.ts';
import { useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { TripList } from '../../trip/trip-list.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { riderText } from '../text.ts';

export function HistoryScreen(): ReactNode {
  const text = useText(riderText);
  const router = useRouter();
  return (
    <Screen title={text.history} scroll={false} aboveTabs>
      <TripList
        onOpen={({ id, status }) =>
          router.navigate(isOpen(status) ? `/trips/${id}` : `/trips/${id}?from=history`)
        }
        empty={
          <EmptyState
            icon={ReceiptText}
            title={text.noRides}
            message={text.noRidesHint}
            action={
              <Button
                label={text.bookRide}
                size="compact"
                onPress={() => router.navigate('/book')}
              />
            }
          />
        }
      />
    </Screen>
  );
}
