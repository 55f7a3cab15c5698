import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout.tsx';
import { Sheet } from './sheet';
import { SheetFooter, SheetScroll } from './sheet-parts.tsx';
import { useBreakpoints, useTheme } from './theme.ts';
import { MIN_TARGET, radius, SIDE_PANEL_WIDTH, space } from './tokens.ts';

/** The sheet always leaves this much map under the top controls. */
const MIN_MAP_HEIGHTS = { map: 136, sheet: space.lg };

interface MapScreenProps {
  /** Draws the map, given how much of each edge the sheet and the controls cover. */
  map: (covered: EdgeInsets) => ReactNode;
  /** A row of floating controls along the top, spread to its ends. */
  top?: ReactNode;
  /** Floats under the top row. */
  banner?: ReactNode;
  /** Floats in the corner above the sheet, such as a button that recentres the map. */
  corner?: ReactNode;
  /** The main action, always in view at the foot of the sheet. */
  footer?: ReactNode;
  /** A tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  /** Which one keeps its height when the screen is too short for both. */
  priority?: keyof typeof MIN_MAP_HEIGHTS;
  children: ReactNode;
}

/** A map with a sheet below it, or with a panel at its side in a wide window. */
export function MapScreen({
  map,
  top,
  banner,
  corner,
  footer,
  aboveTabs,
  priority = 'map',
  children,
}: MapScreenProps): ReactNode {
  const theme = useTheme();
  const { isWide } = useBreakpoints();
  const safe = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [controlsHeight, setControlsHeight] = useState<number>(MIN_TARGET);
  const [sheetHeight, setSheetHeight] = useState(0);

  const bottomInset = aboveTabs ? 0 : safe.bottom;
  const edges = {
    top: safe.top + space.md,
    left: safe.left + space.lg,
    right: safe.right + space.lg,
  };
  const coveredTop = isWide ? safe.top : edges.top + controlsHeight;
  const coveredLeft = isWide ? edges.left + SIDE_PANEL_WIDTH : safe.left;
  const coveredBottom = isWide ? bottomInset : sheetHeight;
  const covered = useMemo(
    () => ({ top: coveredTop, left: coveredLeft, bottom: coveredBottom, right: safe.right }),
    [coveredTop, coveredLeft, coveredBottom, safe.right],
  );
  const reach = isWide
    ? { width: SIDE_PANEL_WIDTH, bottom: bottomInset + space.lg }
    : { right: edges.right };

  return (
    <View
      role="main"
      style={[styles.screen, { backgroundColor: theme.map.land }]}
      // A screen hidden behind another measures zero in a browser.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <View style={StyleSheet.absoluteFill}>{map(covered)}</View>
      <Column
        gap="md"
        style={[styles.floating, styles.seeThrough, { top: edges.top, left: edges.left }, reach]}
      >
        <Column
          gap="sm"
          style={styles.seeThrough}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          {top ? (
            <Row justify="space-between" style={styles.seeThrough}>
              {top}
            </Row>
          ) : null}
          {banner}
        </Column>
        {isWide && (
          <View style={[styles.panel, theme.raised, { backgroundColor: theme.colors.surface }]}>
            <SheetScroll>{children}</SheetScroll>
            <SheetFooter footer={footer} bottomInset={footer ? space.gutter : space.sm} />
          </View>
        )}
      </Column>
      <Column
        gap="sm"
        style={[styles.floating, { right: edges.right, bottom: coveredBottom + space.xl }]}
      >
        {corner}
      </Column>
      {!isWide && (
        <Sheet
          footer={footer}
          maxHeight={height - coveredTop - MIN_MAP_HEIGHTS[priority]}
          bottomInset={bottomInset}
          onRest={setSheetHeight}
        >
          {children}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  floating: { position: 'absolute' },
  seeThrough: { pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderRadius: radius.sheet, paddingTop: space.lg, overflow: 'hidden' },
});
