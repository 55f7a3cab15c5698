import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { radius, space, type ColorName } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface ActionTileProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: Glyph;
  label: string;
  iconColor?: ColorName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

/** A button with its icon above its label. Tiles share a wrapping row, so large text fits. */
export function ActionTile({ icon, label, iconColor, busy, ...rest }: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy}
      style={[styles.tile, { backgroundColor: colors.bg, borderColor: colors.line }]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <Icon icon={icon} color={iconColor} />
      )}
      <Text variant="secondary" weight={600} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 68,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
