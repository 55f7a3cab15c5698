import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { Icon, type Glyph } from '../../ui/icon.tsx';
import { useBreakpoints, useTheme } from '../../ui/theme.ts';
import { MIN_TARGET, radius } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

export interface HeaderButtonProps extends Pick<
  ButtonProps,
  'label' | 'trailing' | 'busy' | 'onPress'
> {
  icon: Glyph;
  variant?: 'primary' | 'outline';
}

/** A button beside a title. A phone shows only its icon, so that the header stays on one line. */
export function HeaderButton(props: HeaderButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isWide } = useBreakpoints();
  if (isWide) return <Button size="desktop" {...props} />;

  const { label, icon, variant = 'primary', busy, onPress } = props;
  const isPrimary = variant === 'primary';
  const iconColor = isPrimary ? 'onAccent' : 'ink';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[
        styles.iconButton,
        {
          backgroundColor: colors[isPrimary ? 'accent' : 'surface'],
          borderColor: colors[isPrimary ? 'accent' : 'outline'],
        },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon icon={icon} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  iconButton: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
