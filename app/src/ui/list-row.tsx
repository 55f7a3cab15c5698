import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { Icon, IconTile, TILE_SIZE, type Glyph } from './icon.tsx';
import { Column, Divider, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET, space, type Tone } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Rendered above the title, such as a status pill. */
  badge?: ReactNode;
  icon?: Glyph;
  tone?: Tone;
  /** Stands where the icon would, such as an avatar. */
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless given something else, or null. */
  trailing?: ReactNode;
}

type RowContentProps = Omit<ListRowProps, keyof TouchableProps> & { isPressable: boolean };

// Memoized apart from the press handler, which is new on every render, as on each key of a search.
const RowContent = memo(function RowContent({
  title,
  subtitle,
  badge,
  icon,
  tone,
  leading,
  trailing,
  isPressable,
}: RowContentProps): ReactNode {
  return (
    <Row gap="md" style={{ minHeight: MIN_TARGET, paddingVertical: space.sm }}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill>
        {badge ? <Row style={{ paddingBottom: space.xs }}>{badge}</Row> : null}
        <Text variant="row" color={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && isPressable ? (
        <Icon icon={ChevronRight} color="muted" size={20} />
      ) : (
        trailing
      )}
    </Row>
  );
});

export function ListRow({
  title,
  subtitle,
  badge,
  icon,
  tone,
  leading,
  trailing,
  ...press
}: ListRowProps): ReactNode {
  const isPressable = Boolean(press.onPress);
  const content = (
    <RowContent {...{ title, subtitle, badge, icon, tone, leading, trailing, isPressable }} />
  );
  return isPressable ? <Touchable {...press}>{content}</Touchable> : content;
}

/** A line between two rows that starts where their text does. */
export const ListDivider = memo(function ListDivider(): ReactNode {
  return (
    <Column style={{ paddingLeft: TILE_SIZE + space.md }}>
      <Divider />
    </Column>
  );
});
