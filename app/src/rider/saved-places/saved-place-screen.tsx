import { savedPlaceRoutes } from '@resort-taxi/domain/contract/saved-places.ts';
import { useLocalSearchParams } from 'expo-router';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SavedPlaceForm } from './saved-place-form.tsx';
import { savedPlacesText } from './text.ts';

export function NewSavedPlaceScreen(): ReactNode {
  return <SavedPlaceForm savedPlace={null} />;
}

export function SavedPlaceScreen(): ReactNode {
  const text = useText(savedPlacesText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useRead(savedPlaceRoutes.list, {});
  const savedPlace = list.data?.items.find((item) => item.id === id);
  if (savedPlace) return <SavedPlaceForm key={id} savedPlace={savedPlace} />;
  return (
    <Screen title={text.editTitle} back="/saved-places">
      {list.isSuccess ? (
        <EmptyState icon={StarOff} title={text.notFound} />
      ) : (
        <QueryFallback query={list} />
      )}
    </Screen>
  );
}
