import type { ReactNode } from 'react';
import { Column } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';

interface AccountSectionProps {
  title: string;
  children: ReactNode;
}

export function AccountSection({ title, children }: AccountSectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="secondary" weight={600} color="muted" heading={2}>
        {title}
      </Text>
      <Column>{children}</Column>
    </Column>
  );
}
