import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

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

/** A labelled cell with at least this `flex` holds long text, and gets a line of its own. */
const FULL_LINE_MIN_FLEX = 2;

export function getColumnStyle<Item>({ width, flex = 1, align }: TableColumn<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex, minWidth: 0 } : { width }),
    alignItems: align === 'right' ? 'flex-end' : 'flex-start',
  };
}

function renderContent<Item>(item: Item, { render, align }: TableColumn<Item>): ReactNode {
  const content = render(item);
  if (typeof content !== 'string' && typeof content !== 'number') return content;
  return (
    <Text variant="secondary" tabular={align === 'right'} style={styles.text}>
      {content}
    </Text>
  );
}

/** One line of cells, aligned with the header row. */
export function renderColumnCells<Item>(
  item: Item,
  columns: readonly TableColumn<Item>[],
): ReactNode {
  return columns.map((column) => (
    <View key={column.title} role="cell" style={getColumnStyle(column)}>
      {renderContent(item, column)}
    </View>
  ));
}

/** Several lines of unlabelled cells. A fixed-width cell shrinks to its content. */
export function renderCompactCells<Item>(
  item: Item,
  lines: readonly TableColumn<Item>[][],
): ReactNode {
  return lines.map((columns, lineIndex) => (
    <Row key={lineIndex} gap="md" style={styles.fullLine}>
      {columns.map((column) => (
        <View
          key={column.title}
          role="cell"
          style={column.width === undefined && getColumnStyle(column)}
        >
          {renderContent(item, column)}
        </View>
      ))}
    </Row>
  ));
}

/** Wrapping cells, each under its column's title. */
export function renderLabelledCells<Item>(
  item: Item,
  columns: readonly TableColumn<Item>[],
  hasLargeText: boolean,
): ReactNode {
  return columns.map((column) => {
    const isFullLine = hasLargeText || (column.flex ?? 1) >= FULL_LINE_MIN_FLEX;
    return (
      <View
        key={column.title}
        role="cell"
        style={[styles.labelledCell, isFullLine && styles.fullLine]}
      >
        <Text variant="caption" weight={500} color="muted">
          {column.title}
        </Text>
        {renderContent(item, column)}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  labelledCell: { flexGrow: 1, flexBasis: 130, minWidth: 0, alignItems: 'flex-start' },
  fullLine: { flexBasis: '100%' },
  text: { maxWidth: '100%' },
});
