import { useRouter, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { IconButton } from './icon-button.tsx';
import { uiText } from './ui-text.ts';
import { useSystemBack } from './use-system-back.ts';

/** Returns to the route's previous step, or names where to go if the route was opened by a link. */
export type Back = Href | (() => void);

export function BackButton({ back, floating }: { back: Back; floating?: boolean }): ReactNode {
  const text = useText(uiText);
  const router = useRouter();
  useSystemBack(typeof back === 'function' ? back : null);
  const goBack = (): void => {
    if (typeof back === 'function') back();
    else if (router.canGoBack()) router.back();
    else router.replace(back);
  };
  return (
    <IconButton
      icon={ArrowLeft}
      label={text.back}
      variant={floating ? 'floating' : 'soft'}
      onPress={goBack}
    />
  );
}
