import { FleetMap } from '@resort-taxi/app/agent/board/fleet-map.tsx';
import { LanguageProvider } from '@resort-taxi/app/text/language.tsx';
import { toRegion } from '@resort-taxi/app/ui/map/phone/coordinate.ts';
import { TaxiMap } from '@resort-taxi/app/ui/map/taxi-map.tsx';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { north, pickup } from '../support/rides.ts';

// The map reads only the route of a selected trip.
jest.mock('@resort-taxi/app/sync/use-read.ts', () => ({ useRead: () => ({}) }));

const MAP_SIZE = { width: 328, height: 340 };

/** Cabs 1 and 2 are 100 m apart. Cab 3 is far away, so that the map is zoomed out. */
function renderFleetMap() {
  const cabs = [0, 100, 5000].map((metresNorth, index) => ({
    driverId: `driver-${index}`,
    cabNumber: index + 1,
    position: north(pickup, metresNorth),
    state: 'free',
  }));
  render(
    <LanguageProvider choice="en">
      <FleetMap cabs={cabs} />
    </LanguageProvider>,
  );
  const [mapContainer] = screen.UNSAFE_getByType(TaxiMap).children;
  fireEvent(mapContainer, 'layout', { nativeEvent: { layout: MAP_SIZE } });
}

beforeEach(() => jest.useFakeTimers());

test('cabs that overlap share one tag', () => {
  renderFleetMap();

  expect(screen.getByText('1, 2')).toBeOnTheScreen();
});

test('zooming in separates a shared tag', () => {
  renderFleetMap();
  const map = screen.getByLabelText('Map of the fleet');
  const region = toRegion({ centre: north(pickup, 50), zoom: 16 }, MAP_SIZE);

  fireEvent(map, 'regionChangeComplete', region, { isGesture: true });

  expect(screen.getByText('1')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});
