import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState } from '../ui/states.tsx';
import { uiText } from '../ui/ui-text.ts';
import { navigationText } from './text.ts';

/** Starts the app again, which also mends a browser whose screens a new release has replaced. */
export function CrashScreen(): ReactNode {
  const text = useText(navigationText);
  const { tryAgain } = useText(uiText);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warn"
        title={text.crashed}
        message={text.crashedHint}
        action={<Button label={tryAgain} size="compact" onPress={() => void reloadAppAsync()} />}
      />
    </Screen>
  );
}
