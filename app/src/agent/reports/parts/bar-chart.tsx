import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useText } from '../../../text/language.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useTheme } from '../../../ui/theme.ts';
import { space, type ColorName } from '../../../ui/tokens.ts';
import { Panel } from '../../parts/panel.tsx';
import { reportText } from '../text.ts';
import { calculateAxisTicks } from './axis-ticks.ts';

const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 64;
const LABEL_WIDTH = 72;

export interface ChartBar {
  key: string;
  label: string;
  /** One value per series. Positive values stack upwards and negative values downwards. */
  values: number[];
}

export interface BarChartProps {
  series: { label: string; color: ColorName }[];
  bars: ChartBar[];
  /** Axis ticks are whole multiples of this. */
  unit: number;
  formatTick: (value: number) => string;
}

function stackValues(values: number[]): { low: number; high: number }[] {
  return values.map((value, index) => {
    const sameSignValues = values
      .slice(0, index)
      .filter((other) => Math.sign(other) === Math.sign(value));
    const base = sameSignValues.reduce((sum, other) => sum + other, 0);
    return { low: Math.min(base, base + value), high: Math.max(base, base + value) };
  });
}

function Legend({ series }: Pick<BarChartProps, 'series'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row wrap aria-hidden style={{ columnGap: space.lg }}>
      {series.map(({ label, color }) => (
        <Row key={label}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="secondary" weight={600}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function BarChart({ series, bars, unit, formatTick }: BarChartProps): ReactNode {
  const text = useText(reportText);
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [plotWidth, setPlotWidth] = useState(0);

  const segments = bars.flatMap(({ values }) => stackValues(values));
  const ticks = calculateAxisTicks(
    segments.flatMap(({ low, high }) => [low, high]),
    unit,
  );
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const toOffset = (value: number): number => ((value - min) / (max - min)) * PLOT_HEIGHT;
  const axisWidth = AXIS_WIDTH * fontScale;
  const labelWidth = LABEL_WIDTH * fontScale;
  const labelInterval = Math.ceil(bars.length / Math.max(1, Math.floor(plotWidth / labelWidth)));
  const seriesColors = series.map(({ color }) => colors[color]);

  return (
    <Panel>
      <Legend series={series} />
      <View
        accessible
        role="img"
        aria-label={[text.chartHint, ...series.map(({ label }) => label)].join(', ')}
        style={[styles.plot, { marginLeft: axisWidth, marginBottom: space.gutter * fontScale }]}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[
              styles.gridLine,
              {
                bottom: toOffset(tick),
                backgroundColor: tick === 0 ? colors.outline : colors.line,
              },
            ]}
          >
            <Text
              variant="caption"
              weight={500}
              color="muted"
              align="right"
              tabular
              style={[
                styles.tickLabel,
                { width: axisWidth + space.lg, top: -space.sm * fontScale },
              ]}
            >
              {formatTick(tick)}
            </Text>
          </View>
        ))}
        {bars.map(({ key, label, values }, barIndex) => (
          <View key={key} style={styles.bar}>
            {stackValues(values).map(({ low, high }, seriesIndex) => (
              <View
                key={seriesIndex}
                style={[
                  styles.segment,
                  {
                    bottom: toOffset(low),
                    height: toOffset(high) - toOffset(low),
                    backgroundColor: seriesColors[seriesIndex],
                  },
                ]}
              />
            ))}
            {barIndex % labelInterval === 0 && (
              <Text
                variant="caption"
                weight={500}
                color="muted"
                align="center"
                style={[styles.barLabel, { width: labelWidth }]}
              >
                {label}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT, marginTop: space.sm, marginRight: space.sm },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  tickLabel: { position: 'absolute', right: '100%', paddingRight: space.sm },
  bar: { flex: 1, alignItems: 'center' },
  segment: { position: 'absolute', width: '68%', maxWidth: 56 },
  barLabel: { position: 'absolute', top: PLOT_HEIGHT + space.sm },
});
