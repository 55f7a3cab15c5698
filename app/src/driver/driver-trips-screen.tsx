import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { TripList } from '../trip/trip-list.tsx';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState } from '../ui/states.tsx';
import { statementText } from './statement/text.ts';
import { driverText } from './text.ts';

export function DriverTripsScreen(): ReactNode {
  const text = useText(driverText);
  const { statement } = useText(statementText);
  return (
    <Screen
      title={text.trips}
      actions={
        <Button
          label={statement}
          icon={FileText}
          variant="secondary"
          size="compact"
          onPress={() => router.push('/driver-trips/statement')}
        />
      }
      scroll={false}
      aboveTabs
    >
      <TripList
        status="completed"
        onOpen={({ id }) => router.push(`/driver-trips/${id}`)}
        empty={
          <EmptyState
            icon={Route}
            title={text.noTrips}
            message={text.noTripsHint}
            action={<Button label={text.startDriving} onPress={() => router.navigate('/drive')} />}
          />
        }
      />
    </Screen>
  );
}
