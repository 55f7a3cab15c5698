import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, space, tones, type Tone } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { VirtualList } from '../../ui/virtual-list';
import { ActionButton } from '../parts/action-button.tsx';
import { getSecondsSince, type CabState } from '../parts/cab-state.ts';
import { CellText } from '../parts/cell-text.tsx';
import { Panel } from '../parts/panel.tsx';
import { boardText } from './text.ts';
import type { LiveCab } from './use-live-cabs.ts';

const stateOrder: CabState[] = ['silent', 'free', 'pickup', 'onTrip', 'onBreak'];
const stateTones: Record<CabState, Tone> = {
  silent: 'danger',
  free: 'ok',
  pickup: 'accent',
  onTrip: 'neutral',
  onBreak: 'warn',
};

interface DriverTileProps extends Pick<LiveCab, 'driverId' | 'cabNumber' | 'name' | 'state'> {
  activity: string;
  onPress: (driverId: string) => void;
}

const DriverTile = memo(function DriverTile(props: DriverTileProps): ReactNode {
  const { colors } = useTheme();
  const { color, ground } = tones[stateTones[props.state]];
  return (
    <Touchable style={styles.tile} onPress={() => props.onPress(props.driverId)}>
      <Column justify="center" style={[styles.cabNumber, { backgroundColor: colors[ground] }]}>
        <Text variant="secondary" weight={700} color={color} align="center">
          {props.cabNumber}
        </Text>
      </Column>
      <Column fill>
        <CellText primary={props.name} secondary={props.activity} />
      </Column>
    </Touchable>
  );
});

interface TileRow {
  index: number;
  cabs: LiveCab[];
}

/** Sorts `cabs` by state, and splits them into rows of `columnCount`. */
function createTileRows(cabs: LiveCab[], columnCount: number): TileRow[] {
  const sortedCabs = stateOrder.flatMap((state) => cabs.filter((cab) => cab.state === state));
  return Array.from({ length: Math.ceil(cabs.length / columnCount) }, (_, index) => ({
    index,
    cabs: sortedCabs.slice(index * columnCount, (index + 1) * columnCount),
  }));
}

interface DriversPanelProps {
  cabs: LiveCab[];
  nowMs: number;
  columnCount: number;
  onPressCab: (driverId: string) => void;
}

const TILE_FIELDS = ['driverId', 'cabNumber', 'name', 'state', 'trip', 'idleSince'] as const;

/** Ignores positions, which arrive many times a second. Only a silent cab's tile uses one. */
function arePropsEqual(
  { cabs: previousCabs, ...previous }: DriversPanelProps,
  { cabs, ...next }: DriversPanelProps,
): boolean {
  const isSameTile = (cab: LiveCab, index: number): boolean =>
    TILE_FIELDS.every((field) => cab[field] === previousCabs[index]?.[field]);
  return shallow(previous, next) && cabs.length === previousCabs.length && cabs.every(isSameTile);
}

export const DriversPanel = memo(function DriversPanel({
  cabs,
  nowMs,
  columnCount,
  onPressCab,
}: DriversPanelProps): ReactNode {
  const text = useText(boardText);
  const statusNames = useText(tripText).status;
  const format = useFormat();
  const router = useRouter();

  function describeActivity({ state, trip, position, idleSince }: LiveCab): string {
    const stateName = text.cabStates[state];
    const appendDuration = (since: string): string =>
      `${stateName} ${format.wait(getSecondsSince(since, nowMs))}`;
    if (state === 'pickup' && trip) return statusNames[trip.status];
    if (state === 'silent' && position) return appendDuration(position.at);
    if (state === 'free' && idleSince) return appendDuration(idleSince);
    return stateName;
  }

  const renderTile = (cab: LiveCab): ReactNode => (
    <View key={cab.driverId} style={{ width: `${100 / columnCount}%` }}>
      <DriverTile
        driverId={cab.driverId}
        cabNumber={cab.cabNumber}
        name={cab.name}
        state={cab.state}
        activity={describeActivity(cab)}
        onPress={onPressCab}
      />
    </View>
  );

  return (
    <Panel
      fill
      flush
      title={text.driversOnline}
      count={cabs.length}
      actions={
        <ActionButton
          role="link"
          variant="link"
          label={text.viewAll}
          onPress={() => router.navigate('/agent/drivers')}
        />
      }
    >
      {cabs.length === 0 ? (
        <Text variant="secondary" color="muted" style={styles.list}>
          {text.noDrivers}
        </Text>
      ) : (
        <VirtualList
          data={createTileRows(cabs, columnCount)}
          keyExtractor={({ index }) => String(index)}
          renderItem={({ item }) => <View style={styles.row}>{item.cabs.map(renderTile)}</View>}
          nestedScrollEnabled
          contentContainerStyle={styles.list}
        />
      )}
    </Panel>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  list: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.sm },
  row: { flexDirection: 'row' },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingRight: space.xs,
  },
  cabNumber: { minWidth: 32, minHeight: 32, paddingHorizontal: 2, borderRadius: radius.plate },
});
