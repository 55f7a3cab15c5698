import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout.tsx';
import { useTheme } from './theme.ts';
import { radius, tones, type ColorName, type Tone } from './tokens.ts';

/** Import each from `lucide-react-native/icons/<name>`: the package's root bundles them all. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

// Memoised, because re-rendering SVG is a large part of each keystroke in a search.
export const Icon = memo(function Icon({
  icon: Drawing,
  color = 'ink',
  size = 22,
  filled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        size={size}
        strokeWidth={size < 18 ? 2.5 : 2}
      />
    </View>
  );
});

export const TILE_SIZE = 44;

interface IconTileProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'neutral',
  size = TILE_SIZE,
}: IconTileProps): ReactNode {
  const { color, ground } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.tile, backgroundColor }}
    >
      <Icon icon={icon} color={tone === 'neutral' ? 'ink' : color} size={size / 2} />
    </Column>
  );
});
