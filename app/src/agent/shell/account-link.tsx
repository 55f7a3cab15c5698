import type { ReactNode } from 'react';
import { useMe } from '../../sync/use-session.ts';
import { useText } from '../../text/language.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { CellText } from '../parts/cell-text.tsx';
import type { NavigationProps } from './section-links.tsx';
import { shellText } from './text.ts';

export function AccountLink({
  isCollapsed,
  onNavigate,
}: Omit<NavigationProps, 'counts'>): ReactNode {
  const text = useText(shellText);
  const { name, isManager } = useMe();
  const role = isManager ? text.manager : text.dispatcher;
  return (
    <Touchable
      role="link"
      aria-label={text.account(name, role)}
      onPress={() => onNavigate('/agent/account')}
    >
      <Row gap="md" justify="center" style={{ padding: space.lg }}>
        <Avatar name={name} size={36} />
        {!isCollapsed && (
          <Column fill>
            <CellText primary={name} secondary={role} />
          </Column>
        )}
      </Row>
    </Touchable>
  );
}
