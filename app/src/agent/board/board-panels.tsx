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
const FLEET_WIDTH_RATIO = 0.28;
const DRIVER_TILE_MIN_WIDTH = 134;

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
  const { width, fontScale } = useWindowDimensions();
  const nowMs = useNow(STATE_REFRESH_MS);
  const liveCabs = useLiveCabs(cabs, nowMs);
  const silentDriverIds = useShallow(listSilentDriverIds)(liveCabs);

  // A driver id, or a booking id, which outlasts a renewed search. Either selects trip and cab.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTrip = trips.find(
    ({ bookingId, driver }) => bookingId === selectedId || driver?.id === selectedId,
  );
  const selectedCab = liveCabs.find(
    ({ driverId }) => driverId === selectedId || driverId === selectedTrip?.driver?.id,
  );
  const toggleSelection = useCallback(
    (id: string) => setSelectedId((previousId) => (previousId === id ? null : id)),
    [],
  );
  const toggleTrip = useCallback(
    ({ bookingId }: TripSummary) => toggleSelection(bookingId),
    [toggleSelection],
  );
  const openTrip = useCallback(
    ({ id }: TripSummary) => router.push(`/agent/trips/${id}`),
    [router],
  );

  const fleetWidth = isSideBySide ? Math.round(width * FLEET_WIDTH_RATIO) : width;
  return (
    <Column gap="lg" fill={isSideBySide} style={isSideBySide && { flexDirection: 'row' }}>
      <OpenTripsPanel
        trips={trips}
        silentDriverIds={silentDriverIds}
        selectedTrip={selectedTrip}
        fill={isSideBySide}
        onPressTrip={isSideBySide ? toggleTrip : openTrip}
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
            columnCount={Math.max(1, Math.floor(fleetWidth / (DRIVER_TILE_MIN_WIDTH * fontScale)))}
            onPressCab={toggleSelection}
          />
        </View>
      </Column>
    </Column>
  );
}
