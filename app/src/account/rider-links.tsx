import { useRouter } from 'expo-router';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { accountText } from './text.ts';

export function RiderLinks(): ReactNode {
  const text = useText(accountText);
  const router = useRouter();
  return (
    <>
      <ListRow
        icon={Star}
        title={text.savedPlaces}
        onPress={() => router.navigate('/saved-places')}
      />
      <ListRow
        icon={CircleDollarSign}
        title={text.rates}
        onPress={() => router.navigate('/rates')}
      />
    </>
  );
}
