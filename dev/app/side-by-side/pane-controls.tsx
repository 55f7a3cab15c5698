import { Card } from '@resort-taxi/app/ui/card.tsx';
import { IconTile } from '@resort-taxi/app/ui/icon.tsx';
import { Column, Row } from '@resort-taxi/app/ui/layout.tsx';
import { Text } from '@resort-taxi/app/ui/text.tsx';
import { useCallback, type ReactNode } from 'react';
import { DriveControl, RemoteButton, useRemoteView } from '../remote-controls.tsx';
import type { Remote } from '../remote.ts';
import type { Pane } from './panes.ts';

function getFrameRemote(name: string): Remote | undefined {
  const frame = document.querySelector<HTMLIFrameElement>(`iframe[name="${name}"]`);
  return frame?.contentWindow?.window.remote;
}

export function PaneControls({ role, title, icon, account, hint }: Pane): ReactNode {
  const view = useRemoteView(useCallback(() => getFrameRemote(role), [role]));
  const user = view?.user;
  return (
    <Card variant="outlined" role="group" aria-label={`${title} controls`}>
      <Row gap="md">
        <IconTile icon={icon} tone={user ? 'accent' : 'neutral'} />
        <Column fill>
          <Text variant="row" weight={700} heading={2}>
            {title}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {user ? (user.email ?? user.phone) : 'Signed out'}
          </Text>
        </Column>
      </Row>
      <Text variant="secondary">{hint}</Text>
      {!user && (
        <RemoteButton
          label={`Sign in as ${role}`}
          disabled={!view}
          action={async () => view?.remote.signIn(account.email)}
        />
      )}
      {view && user?.role === 'driver' && <DriveControl {...view} />}
    </Card>
  );
}
