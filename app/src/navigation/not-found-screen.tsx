import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState } from '../ui/states.tsx';
import { navigationText } from './text.ts';

export function NotFoundScreen(): ReactNode {
  const text = useText(navigationText);
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title={text.notFound}
        message={text.notFoundHint}
        action={<Button label={text.goHome} size="compact" onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}
