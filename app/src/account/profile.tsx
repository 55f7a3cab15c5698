import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useIsConnected } from '../sync/use-connection.ts';
import { usePending } from '../sync/use-outbox.ts';
import { useMe } from '../sync/use-session.ts';
import { useText } from '../text/language.tsx';
import { Avatar } from '../ui/avatar.tsx';
import { Card } from '../ui/card.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { useHasLargeText } from '../ui/theme.ts';
import { NameDialog } from './name-dialog.tsx';
import { accountText } from './text.ts';

export function Profile(): ReactNode {
  const text = useText(accountText);
  const me = useMe();
  const hasLargeText = useHasLargeText();
  const isConnected = useIsConnected();
  const edits = usePending(accountRoutes.updateMe);
  const [isEditing, setEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && <Avatar name={me.name} />}
        <Column fill>
          <Text variant="heading">{me.name}</Text>
          <Text variant="secondary" color="muted">
            {text.roles[me.role]}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={text.editName}
          color="accent"
          onPress={() => setEditing(true)}
        />
      </Row>
      {edits.length > 0 && !isConnected && (
        <Text variant="secondary" color="warn">
          {text.waitingToSend}
        </Text>
      )}
      {isEditing && <NameDialog onClose={() => setEditing(false)} />}
    </Card>
  );
}
