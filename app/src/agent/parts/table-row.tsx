import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

export interface TableColumn<Item> {
  /** Unique within the table. */
  title: string;
  /** A fixed width in points. Without it the column shares the remaining width by `flex`. */
  width?: number;
  flex?: number;
  align?: 'right';
  /** A string or number is wrapped in text. */
  render: (item: Item) => ReactNode;
}

const MIN_FLEX_WIDTH = 80;

/** The width below which the columns no longer fit on one line. */
export function getMinTableWidth<Item>(columns: readonly TableColumn<Item>[]): number {
  return columns.reduce(
    (total, { width, flex = 1 }) => total + (width ?? flex * MIN_FLEX_WIDTH) + space.sm,
    2 * space.lg,
  );
}

function getCellStyle<Item>({ width, flex = 1, align }: TableColumn<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex, minWidth: 0 } : { width }),
    alignItems: align === 'right' ? 'flex-end' : 'flex-start',
  };
}

export function HeaderRow<Item>({ columns }: { columns: readonly TableColumn<Item>[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="row"
      style={[styles.row, styles.header, { backgroundColor: colors.bg, borderColor: colors.line }]}
    >
      {columns.map((column) => (
        <View key={column.title} role="columnheader" style={getCellStyle(column)}>
          <Text variant="caption" color="muted" align={column.align}>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  item: Item;
  columns: readonly TableColumn<Item>[];
  /** Wraps the cells and labels each one, for a narrow table. */
  isStacked: boolean;
  isSelected: boolean;
  onPress?: (item: Item) => void;
}

export function TableRow<Item>({
  item,
  columns,
  isStacked,
  isSelected,
  onPress,
}: TableRowProps<Item>): ReactNode {
  const { colors } = useTheme();
  const style = [
    styles.row,
    isStacked && styles.stackedRow,
    { borderColor: colors.line },
    isSelected && { backgroundColor: colors.bg, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  ];
  const cells = columns.map((column) => {
    const content = column.render(item);
    return (
      <View
        key={column.title}
        role="cell"
        style={isStacked ? styles.stackedCell : getCellStyle(column)}
      >
        {isStacked && (
          <Text variant="caption" weight={500} color="muted">
            {column.title}
          </Text>
        )}
        {typeof content === 'string' || typeof content === 'number' ? (
          <Text variant="secondary" tabular={column.align === 'right'} style={styles.text}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  if (!onPress) {
    return (
      <View role="row" style={style}>
        {cells}
      </View>
    );
  }
  return (
    <Touchable role="row" aria-selected={isSelected} onPress={() => onPress(item)} style={style}>
      {cells}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 51,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    outlineOffset: -2,
  },
  header: { minHeight: 32 },
  stackedRow: { flexWrap: 'wrap', alignItems: 'flex-start', paddingVertical: space.md },
  stackedCell: { flexGrow: 1, flexBasis: 130, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
