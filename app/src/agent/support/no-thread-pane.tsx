import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Panel } from '../parts/panel.tsx';
import { inboxText } from './text.ts';

export function NoThreadPane(): ReactNode {
  const text = useText(inboxText);
  return (
    <Panel fill>
      <EmptyState icon={MessageCircle} title={text.noSelection} message={text.noSelectionHint} />
    </Panel>
  );
}
