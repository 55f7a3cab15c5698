import { Dialog } from '@resort-taxi/app/ui/dialog.tsx';
import { Icon } from '@resort-taxi/app/ui/icon.tsx';
import { useTheme } from '@resort-taxi/app/ui/theme.ts';
import { MIN_TARGET, radius, space } from '@resort-taxi/app/ui/tokens.ts';
import { Touchable } from '@resort-taxi/app/ui/touchable.tsx';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { accounts } from '../accounts.ts';
import { DriveControl, RemoteButton, useRemoteView } from './remote-controls.tsx';

const TITLE = 'Demo tools';
const getOwnRemote = (): typeof globalThis.remote => globalThis.remote;

/** A tab at the screen edge that opens the side-by-side page's controls for a single device. */
export function DemoTools(): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={TITLE}
        hitSlop={{ left: space.xl }}
        style={[styles.tab, { backgroundColor: colors.ink }]}
        onPress={() => setOpen(true)}
      >
        <Icon icon={Wrench} color="surface" size={13} />
      </Touchable>
      {isOpen && <ToolsDialog onClose={() => setOpen(false)} />}
    </>
  );
}

function ToolsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const view = useRemoteView(getOwnRemote);
  if (!view) return null;
  return (
    <Dialog
      title={TITLE}
      onClose={onClose}
      actions={Object.values(accounts)
        .filter(({ email }) => email !== view.user?.email)
        .map(({ email }) => (
          <RemoteButton
            key={email}
            variant="secondary"
            label={`Sign in as ${email}`}
            action={() => view.remote.signIn(email).then(onClose)}
          />
        ))}
    >
      {view.user?.role === 'driver' && <DriveControl view={view} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // No wider than the screens' margin, so it covers none of their content.
  tab: {
    position: 'absolute',
    top: '22%',
    right: 0,
    width: space.gutter,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.plate,
    borderBottomLeftRadius: radius.plate,
  },
});
