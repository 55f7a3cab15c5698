import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useSync } from '../sync/context.ts';
import { useText } from '../text/language.tsx';
import { Button, type ButtonProps } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { accountText } from './text.ts';

export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const text = useText(accountText);
  const { session, outbox } = useSync();
  const [isAsking, setAsking] = useState(false);
  const signOut = (): void => void session.signOut();
  return (
    <>
      <Button
        label={text.signOut}
        icon={LogOut}
        variant={variant}
        size="compact"
        onPress={() => (outbox.state.getState().pending.length > 0 ? setAsking(true) : signOut())}
      />
      {isAsking && (
        <Dialog
          title={text.signOutUnsent}
          message={text.signOutUnsentHint}
          onClose={() => setAsking(false)}
          actions={
            <>
              <Button label={text.staySignedIn} onPress={() => setAsking(false)} />
              <Button label={text.signOut} variant="danger" onPress={signOut} />
            </>
          }
        />
      )}
    </>
  );
}
