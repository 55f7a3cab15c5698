import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Row, type FlowProps } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET, radius, space, tones, type Tone } from './tokens.ts';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  size?: 'regular' | 'small';
}

export const Pill = memo(function Pill({
  label,
  tone = 'neutral',
  icon,
  size = 'regular',
}: PillProps): ReactNode {
  const { colors } = useTheme();
  const { color, ground } = tones[tone];
  const isSmall = size === 'small';
  return (
    <Row
      gap="xs"
      style={[styles.pill, isSmall && styles.small, { backgroundColor: colors[ground] }]}
    >
      {icon && <Icon icon={icon} color={color} size={isSmall ? 13 : 15} />}
      <Text variant={isSmall ? 'caption' : 'secondary'} weight={600} color={color}>
        {label}
      </Text>
    </Row>
  );
});

/** A capsule that carries an icon and a few words over the map. */
export function FloatingPill({ style, ...rest }: FlowProps): ReactNode {
  const { colors, raised } = useTheme();
  return (
    <Row style={[styles.floating, raised, { backgroundColor: colors.surface }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.full, paddingHorizontal: 10, paddingVertical: 3, maxWidth: '100%' },
  small: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  floating: {
    borderRadius: radius.full,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.lg,
    flexShrink: 1,
  },
});
