import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/use-session.ts';
import { useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { partsText } from './text.ts';

/** Renders its children for managers, and an explanation for other agents. */
export function ManagersOnly({ children }: { children: ReactNode }): ReactNode {
  const text = useText(partsText);
  if (useMe().isManager) return children;
  return (
    <Column role="main" fill>
      <EmptyState icon={Lock} title={text.managersOnly} message={text.managersOnlyHint} />
    </Column>
  );
}
