import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { getBoundingBox, type LatLng } from '@resort-taxi/domain/geo.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import type { MapCar, MapTone, MapViewport } from '../../ui/map/map-props.ts';
import { TaxiMap } from '../../ui/map/taxi-map';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';
import type { CabState } from '../parts/cab-state.ts';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { partsText } from '../parts/text.ts';
import { buildTripPins } from '../trips/trip-pins.ts';
import { layOutTags, TAG_PRIORITIES, type TagRequest } from './tags/tag-layout.ts';
import { boardText } from './text.ts';
import type { LiveCab } from './use-live-cabs.ts';

/** The overview frames only the cabs this close to town, so that an airport run does not shrink it. */
const OVERVIEW_RADIUS_M = 12_000;
const [southWest, northEast] = getBoundingBox(town.centre, OVERVIEW_RADIUS_M) as [LatLng, LatLng];
const ROUTE_REFRESH_MS = 15_000;

const legendStates = ['free', 'pickup', 'onTrip', 'onBreak', 'silent'] as const;
const stateTones: Record<CabState, MapTone> = {
  free: 'ok',
  pickup: 'accent',
  onTrip: 'ink',
  silent: 'danger',
  onBreak: 'warn',
};

function isInOverview({ lat, lng }: LatLng): boolean {
  return (
    lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng
  );
}

function listTagRequests(cabs: LiveCab[], selectedCab: LiveCab | undefined): TagRequest[] {
  return cabs.flatMap(({ driverId, cabNumber, position, state }): TagRequest[] => {
    if (!position) return [];
    const cab = { id: driverId, at: position, cabNumber };
    const tone = stateTones[state];
    if (driverId === selectedCab?.driverId) {
      return [{ ...cab, tone, priority: TAG_PRIORITIES.selected }];
    }
    if (state === 'silent') return [{ ...cab, tone, priority: TAG_PRIORITIES.silent }];
    return [{ ...cab, tone: 'surface', priority: TAG_PRIORITIES.normal }];
  });
}

interface FleetMapProps {
  cabs: LiveCab[];
  selectedCab: LiveCab | undefined;
  selectedTrip: TripSummary | undefined;
  onPressCab: (driverId: string) => void;
}

export function FleetMap({
  cabs,
  selectedCab,
  selectedTrip,
  onPressCab,
}: FleetMapProps): ReactNode {
  const text = useText(boardText);
  const { cabName } = useText(partsText);
  const { colors } = useTheme();
  const paths = useRead(
    tripRoutes.lines,
    selectedTrip ? { params: { id: selectedTrip.id } } : null,
    { refetchInterval: ROUTE_REFRESH_MS },
  ).data;
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const tagsByDriverId = viewport && layOutTags(listTagRequests(cabs, selectedCab), viewport);
  const cars = cabs.flatMap(({ driverId, cabNumber, position, state }): MapCar[] => {
    if (!position) return [];
    return [
      {
        id: driverId,
        at: position,
        heading: position.heading,
        tone: stateTones[state],
        halo: state === 'silent' || driverId === selectedCab?.driverId,
        label: joinDetails(cabName(cabNumber), text.cabStates[state]),
        small: true,
        tag: tagsByDriverId?.get(driverId),
      },
    ];
  });
  const pins = selectedTrip ? buildTripPins(selectedTrip) : [];
  const route = paths?.quoted ?? [];
  const selectionFrame: LatLng[] = [...pins.map(({ at }) => at), ...route];
  if (selectedCab?.position) selectionFrame.push(selectedCab.position);
  const overviewFrame = cars.map(({ at }) => at).filter(isInOverview);

  return (
    <Panel fill flush>
      <TaxiMap
        label={text.map}
        cars={cars}
        pins={pins}
        lines={[{ kind: 'route', points: route }]}
        frame={selectionFrame.length > 0 ? selectionFrame : overviewFrame}
        frameKey={selectedTrip?.id ?? selectedCab?.driverId}
        onCarPress={onPressCab}
        onViewportChange={setViewport}
        style={{ flex: 1 }}
      />
      <Row wrap justify="center" style={[styles.legend, { borderColor: colors.line }]}>
        {legendStates.map((state) => (
          <Row key={state} gap="xs" accessible>
            <View style={[styles.dot, { backgroundColor: colors[stateTones[state]] }]} />
            <Text variant="caption" weight={500} color="muted">
              {text.cabStates[state]}
            </Text>
            <Text variant="caption">{cabs.filter((cab) => cab.state === state).length}</Text>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
