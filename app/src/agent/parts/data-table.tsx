import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QueryFallback, type QueryStatus } from '../../sync/query-fallback.tsx';
import { Column, Divider } from '../../ui/layout.tsx';
import { useHasLargeText } from '../../ui/theme.ts';
import { VirtualList } from '../../ui/virtual-list';
import {
  renderColumnCells,
  renderCompactCells,
  renderLabelledCells,
  type TableColumn,
} from './table-cells.tsx';
import { getMinTableWidth, HeaderRow, TableRow } from './table-row.tsx';

export type { TableColumn };

/** Larger text overflows the fixed-width columns. */
const MAX_COLUMNS_FONT_SCALE = 1.3;

/** The part of a `useRead` or `usePages` result that the table needs. */
interface TableQuery extends QueryStatus {
  data: unknown;
  loadMore?: () => void;
  isFetchNextPageError?: boolean;
}

interface DataTableProps<Item> {
  /** The accessible name of the table. */
  label: string;
  columns: readonly TableColumn<Item>[];
  /** The main columns, line by line, for a table too narrow for all of them. */
  compactLines?: readonly TableColumn<Item>[][];
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Supplies the loading and failed states, and the next page. */
  query?: TableQuery;
  /** Rendered instead of the table when `items` is empty. */
  empty: ReactNode;
  /** A pressable row must contain no other control. */
  onPressRow?: (item: Item) => void;
  selectedKey?: string | null;
  /** Set to false for a short table in a scrolling page. Otherwise it needs a bounded height. */
  scroll?: boolean;
}

/** A virtualized table. When the columns do not fit, a row shows `compactLines` or labelled cells. */
export function DataTable<Item>({
  label,
  columns,
  compactLines,
  items,
  getKey,
  query,
  empty,
  onPressRow,
  selectedKey,
  scroll = true,
}: DataTableProps<Item>): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const [width, setWidth] = useState(windowWidth);
  const isStacked = width < getMinTableWidth(columns) || fontScale > MAX_COLUMNS_FONT_SCALE;

  if (query && query.data === undefined) return <QueryFallback query={query} />;
  if (items.length === 0) return empty;

  function renderCells(item: Item): ReactNode {
    if (!isStacked) return renderColumnCells(item, columns);
    if (compactLines && !hasLargeText) return renderCompactCells(item, compactLines);
    return renderLabelledCells(item, columns, hasLargeText);
  }

  const renderRow = (item: Item, key?: string): ReactElement => (
    <TableRow
      key={key}
      isStacked={isStacked}
      isSelected={getKey(item) === selectedKey}
      onPress={onPressRow && (() => onPressRow(item))}
    >
      {renderCells(item)}
    </TableRow>
  );
  return (
    <>
      <Column
        role="table"
        aria-label={label}
        fill={scroll}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {isStacked ? <Divider /> : <HeaderRow columns={columns} />}
        {scroll ? (
          <VirtualList
            role="rowgroup"
            tabIndex={onPressRow ? undefined : 0}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item)}
            onEndReached={query?.loadMore}
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
          />
        ) : (
          items.map((item) => renderRow(item, getKey(item)))
        )}
      </Column>
      {query?.isFetchNextPageError && (
        <View>
          <QueryFallback query={query} />
        </View>
      )}
    </>
  );
}
