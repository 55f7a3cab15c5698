import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, IconTile, TILE_SIZE, type Glyph } from './icon.tsx';
import { Column, Divider, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET, space, type Tone } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
  /** Stands where the icon would, such as an avatar. */
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless given something else, or null. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  ...press
}: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={{ minHeight: MIN_TARGET, paddingVertical: space.sm }}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill>
        <Text variant="row" color={tone === 'danger' ? 'danger' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && press.onPress ? (
        <Icon icon={ChevronRight} color="muted" size={20} />
      ) : (
        trailing
      )}
    </Row>
  );
  return press.onPress ? <Touchable {...press}>{content}</Touchable> : content;
}

/** A line between two rows that starts where their text does. */
export function ListDivider(): ReactNode {
  return (
    <Column style={{ paddingLeft: TILE_SIZE + space.md }}>
      <Divider />
    </Column>
  );
}
