import type { BoardCab, TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '../../sync/use-now.ts';
import { Column } from '../../ui/layout.tsx';
import { DriversPanel } from './drivers-panel.tsx';
import { FleetMap } from './fleet-map.tsx';
import { OpenTripsPanel } from './open-trips-panel.tsx';
import { useLiveCabs, type LiveCab } from './use-live-cabs.ts';

const STATE_REFRESH_MS = 5000;
const FLEET_WIDTH_RATIO = 0.295;
const DRIVER_TILE_MIN_WIDTH = 136;

function listSilentDriverIds(cabs: LiveCab[]): string[] {
  return cabs.filter(({ state }) => state === 'silent').map(({ driverId }) => driverId);
}

interface BoardPanelsProps {
  trips: TripSummary[];
  cabs: BoardCab[];
  isSideBySide: boolean;
}

export function BoardPanels({ trips, cabs, isSideBySide }: BoardPanelsProps): ReactNode {
  const router = useRouter();
  const { width } = useWindowDimensions();
  const nowMs = useNow(STATE_REFRESH_MS);
  const liveCabs = useLiveCabs(cabs, nowMs);
  const silentDriverIds = useShallow(listSilentDriverIds)(liveCabs);

  // A trip id or a driver id. Either selects both the trip and its cab.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTrip = trips.find(
    ({ id, driver }) => id === selectedId || driver?.id === selectedId,
  );
  const selectedCab = liveCabs.find(
    ({ driverId, trip }) => driverId === selectedId || trip?.id === selectedId,
  );
  const toggleSelection = useCallback(
    (id: string) => setSelectedId((previousId) => (previousId === id ? null : id)),
    [],
  );
  const openTrip = useCallback((id: string) => router.push(`/agent/trips/${id}`), [router]);

  const fleetWidth = isSideBySide ? Math.round(width * FLEET_WIDTH_RATIO) : width;
  return (
    <Column gap="lg" fill={isSideBySide} style={isSideBySide && { flexDirection: 'row' }}>
      <OpenTripsPanel
        trips={trips}
        silentDriverIds={silentDriverIds}
        selectedTrip={selectedTrip}
        fill={isSideBySide}
        onPressTrip={isSideBySide ? toggleSelection : openTrip}
      />
      <Column gap="lg" style={isSideBySide && { width: fleetWidth }}>
        <View style={isSideBySide ? { flex: 1.72 } : { height: 380 }}>
          <FleetMap
            cabs={liveCabs}
            selectedCab={selectedCab}
            selectedTrip={selectedTrip}
            onPressCab={toggleSelection}
          />
        </View>
        <View style={isSideBySide ? { flex: 1 } : { height: 320 }}>
          <DriversPanel
            cabs={liveCabs}
            nowMs={nowMs}
            columnCount={Math.floor(fleetWidth / DRIVER_TILE_MIN_WIDTH)}
            onPressCab={toggleSelection}
          />
        </View>
      </Column>
    </Column>
  );
}
