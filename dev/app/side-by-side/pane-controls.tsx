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

/** Keeps its height when its frame signs in, because a button that moves during a click loses it. */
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
      <RemoteButton
        label={user ? 'Sign out' : `Sign in as ${role}`}
        variant={user ? 'secondary' : 'primary'}
        disabled={!view}
        action={async () => (user ? view.remote.signOut() : view?.remote.signIn(account.email))}
      />
      {(user?.role ?? role) === 'driver' && <DriveControl view={view} />}
    </Card>
  );
}
