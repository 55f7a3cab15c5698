import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { getColumnStyle, type TableColumn } from './table-cells.tsx';

const MIN_FLEX_WIDTH = 80;

/** The width below which the columns no longer fit on one line. */
export function getMinTableWidth<Item>(columns: readonly TableColumn<Item>[]): number {
  return columns.reduce(
    (total, { width, flex = 1 }) => total + (width ?? flex * MIN_FLEX_WIDTH) + space.sm,
    2 * space.lg,
  );
}

export function HeaderRow<Item>({ columns }: { columns: readonly TableColumn<Item>[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="row"
      style={[styles.row, styles.header, { backgroundColor: colors.bg, borderColor: colors.line }]}
    >
      {columns.map((column) => (
        <View key={column.title} role="columnheader" style={getColumnStyle(column)}>
          <Text variant="caption" color="muted" align={column.align}>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps {
  /** Lets the cells wrap, for a narrow table. */
  isStacked: boolean;
  isSelected: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export function TableRow({ isStacked, isSelected, onPress, children }: TableRowProps): ReactNode {
  const { colors } = useTheme();
  const style = [
    styles.row,
    isStacked && styles.stackedRow,
    { borderColor: colors.line },
    isSelected && { backgroundColor: colors.bg, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  ];
  if (!onPress) {
    return (
      <View role="row" style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable role="row" aria-selected={isSelected} onPress={onPress} style={style}>
      {children}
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
});
