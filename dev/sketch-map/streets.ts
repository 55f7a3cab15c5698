import { bundledPlace, bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { least, range, sort } from 'd3-array';
import type { Feature } from 'geojson';
import { distance, toPoint, type Point } from '../roads/plane.ts';
import { nearestRoad } from '../roads/road-network.ts';
import { roads } from '../roads/roads.ts';
import { line } from './features.ts';

const SHORTEST_LANE_M = 95;
const LONGEST_LANE_M = 1500;
const CITY_BLOCK_M = 220;

export function streets(): Feature[] {
  return [
    ...lanes().map((points) => line(points, { grade: 'lane' })),
    ...roads.toReversed().map(({ points, ...road }) => line(points, road)),
  ];
}

/** Joins each place that stands back from the road to the road, or to a place already joined. */
function lanes(): [Point, Point][] {
  const doors = bundledPlaces.map(toPoint).map((door) => ({ door, kerb: nearestRoad(door).at }));
  const joined: [Point, Point][] = [];
  for (const { door, kerb } of sort(doors, (place) => distance(place.door, place.kerb))) {
    const starts = [kerb, ...joined.map(([, end]) => end)];
    const start = least(starts, (point) => distance(point, door)) ?? kerb;
    const metres = distance(start, door);
    if (metres > SHORTEST_LANE_M && metres < LONGEST_LANE_M) joined.push([start, door]);
  }
  return joined;
}

/** A faint grid that stands for Vancouver's streets. */
export function cityGrid(): Feature[] {
  const [west] = toPoint(bundledPlace('University of British Columbia (UBC)'));
  const [east] = toPoint(bundledPlace('Coquitlam'));
  const [, north] = toPoint(bundledPlace('West Vancouver'));
  const [, south] = toPoint(bundledPlace('Delta'));
  const avenues = range(south, north, CITY_BLOCK_M).map((y) =>
    line([
      [west, y],
      [east, y],
    ]),
  );
  const crossStreets = range(west, east, CITY_BLOCK_M).map((x) =>
    line([
      [x, south],
      [x, north],
    ]),
  );
  return [...avenues, ...crossStreets];
}
