import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSync } from '../sync/context.ts';
import { useRefusedWrite } from '../sync/use-outbox.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { TopNotice } from '../ui/top-notice.tsx';
import { navigationText } from './text.ts';

/** Stays, also across a restart, until the user has seen that something they did was refused. */
export function RefusedWriteNotice(): ReactNode {
  const text = useText(navigationText);
  const { outbox } = useSync();
  const write = useRefusedWrite();
  if (!write) return null;
  const titleByPath: Record<string, string> = text.refused;
  return (
    <TopNotice>
      <Banner
        tone="danger"
        title={titleByPath[write.path] ?? text.refusedOther}
        message={write.refusal?.message}
        action={
          <IconButton icon={X} label={text.dismiss} onPress={() => outbox.dismiss(write.id)} />
        }
      />
    </TopNotice>
  );
}
