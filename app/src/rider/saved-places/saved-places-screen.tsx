import {
  MAX_SAVED_PLACE_COUNT,
  savedPlaceRefusals,
  savedPlaceRoutes,
  type SavedPlace,
} from '@resort-taxi/domain/contract/saved-places.ts';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListDivider, ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { savedPlacesText } from './text.ts';

export function SavedPlacesScreen(): ReactNode {
  const text = useText(savedPlacesText);
  const limitMessage = useText(savedPlaceRefusals.too_many_saved_places);
  const router = useRouter();
  const { data, error, refetch } = useRead(savedPlaceRoutes.list, {});
  const footer =
    data && data.items.length >= MAX_SAVED_PLACE_COUNT ? (
      <Banner tone="neutral" title={limitMessage} />
    ) : (
      <Button label={text.add} icon={Plus} onPress={() => router.navigate('/saved-places/new')} />
    );
  return (
    <Screen title={text.title} back="/ride" footer={footer}>
      {data ? (
        <SavedPlaceList savedPlaces={data.items} />
      ) : (
        <QueryFallback query={{ error, refetch }} />
      )}
    </Screen>
  );
}

function SavedPlaceList({ savedPlaces }: { savedPlaces: SavedPlace[] }): ReactNode {
  const text = useText(savedPlacesText);
  const router = useRouter();
  if (savedPlaces.length === 0)
    return <EmptyState icon={Star} title={text.empty} message={text.emptyHint} />;
  return (
    <View role="list" aria-label={text.title}>
      {savedPlaces.map(({ id, name, place }, index) => (
        <View key={id} role="listitem">
          {index > 0 && <ListDivider />}
          <Row>
            <Column fill>
              <ListRow
                icon={Star}
                tone="accent"
                title={name}
                subtitle={place.label}
                trailing={null}
                onPress={() => router.navigate({ pathname: '/book', params: { ...place } })}
              />
            </Column>
            <IconButton
              icon={Pencil}
              label={text.edit(name)}
              color="muted"
              onPress={() => router.navigate(`/saved-places/${id}`)}
            />
          </Row>
        </View>
      ))}
    </View>
  );
}
