import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsReconnecting } from '../sync/use-connection.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { tripText } from './text.ts';

/** Shows itself only while the connection is lost. `message` says what that means here. */
export function ReconnectingBanner({ message }: { message?: string }): ReactNode {
  const text = useText(tripText);
  return (
    useIsReconnecting() && <Banner icon={CloudOff} title={text.reconnecting} message={message} />
  );
}
