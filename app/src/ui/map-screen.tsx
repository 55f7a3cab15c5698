import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout.tsx';
import { computeMapLayout, type MapLayoutOptions } from './map-layout.ts';
import { Sheet } from './sheet';
import { FontScaleLimit } from './text.tsx';
import { useBreakpoints, useTheme } from './theme.ts';
import { maxFontScales, MIN_TARGET } from './tokens.ts';

interface MapScreenProps extends MapLayoutOptions {
  /** Draws the map, given how much of each edge the sheet and the controls cover. */
  map: (covered: EdgeInsets) => ReactNode;
  /** A row of floating controls along the top, spread to its ends. */
  top: ReactNode;
  /** Floats under the top row. */
  banner?: ReactNode;
  /** The main action, always in view at the foot of the sheet. */
  footer?: ReactNode;
  /** A tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  children: ReactNode;
}

/** A map with a sheet below it or, in a wide window and on a phone in landscape, beside it. */
export function MapScreen({
  map,
  top,
  banner,
  footer,
  aboveTabs,
  children,
  ...layoutOptions
}: MapScreenProps): ReactNode {
  const theme = useTheme();
  const { formFactor } = useBreakpoints();
  const insets = useSafeAreaInsets();
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const [controlsHeight, setControlsHeight] = useState<number>(MIN_TARGET);
  const [sheetHeight, setSheetHeight] = useState(0);

  const safeArea = aboveTabs ? { ...insets, bottom: 0 } : insets;
  const layout = computeMapLayout(
    { formFactor, safeArea, screenHeight, controlsHeight, sheetHeight },
    layoutOptions,
  );
  const covered = useStableInsets(layout.covered);

  return (
    <View
      role="main"
      style={[styles.screen, { backgroundColor: theme.map.land }]}
      // A screen hidden behind another measures zero in a browser.
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height || screenHeight)}
    >
      <View style={StyleSheet.absoluteFill}>{map(covered)}</View>
      <Column
        gap="sm"
        style={[styles.controls, layout.controls]}
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height || MIN_TARGET)}
      >
        <FontScaleLimit value={maxFontScales.overMap}>
          <Row align="flex-start" justify="space-between" style={styles.topRow}>
            {top}
          </Row>
          {banner}
        </FontScaleLimit>
      </Column>
      {/* One Sheet for every form factor: a remount on rotation would close its children's dialogs. */}
      <Sheet
        footer={footer}
        panel={layout.panel}
        maxHeight={layout.maxSheetHeight}
        bottomInset={safeArea.bottom}
        onRest={setSheetHeight}
      >
        {children}
      </Sheet>
    </View>
  );
}

function useStableInsets({ top, right, bottom, left }: EdgeInsets): EdgeInsets {
  return useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  topRow: { pointerEvents: 'box-none' },
});
