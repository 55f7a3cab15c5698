import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../text/language.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { MIN_TARGET, radius, space } from '../ui/tokens.ts';
import { useReserveTopCorner } from '../ui/top-notice.tsx';
import { Touchable } from '../ui/touchable.tsx';
import { EmergencyDialog, type EmergencyDetails } from './emergency-dialog.tsx';
import { emergencyText } from './emergency-text.ts';

const SetDialogOpenContext = createContext<((isOpen: boolean) => void) | null>(null);

/** Owns the dialog, so that it stays open when the other party ends or cancels the trip. */
export function EmergencyProvider({
  children,
  ...details
}: EmergencyDetails & { children: ReactNode }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <SetDialogOpenContext value={setOpen}>
      {children}
      {isOpen && <EmergencyDialog {...details} onClose={() => setOpen(false)} />}
    </SetDialogOpenContext>
  );
}

export function EmergencyButton(): ReactNode {
  const text = useText(emergencyText);
  const { colors, raised } = useTheme();
  const setDialogOpen = use(SetDialogOpenContext);
  const [width, setWidth] = useState(MIN_TARGET);
  useReserveTopCorner(width);
  if (!setDialogOpen) throw new Error('EmergencyButton requires an EmergencyProvider ancestor');
  return (
    <Touchable
      aria-label={text.buttonLabel}
      style={[styles.button, raised, { backgroundColor: colors.surface }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPress={() => setDialogOpen(true)}
    >
      <Text variant="secondary" weight={800} color="danger">
        SOS
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
