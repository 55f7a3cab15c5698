import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { distance, toLatLng, toPoint, type Point } from './plane.ts';
import { nearestRoad, shortestWay } from './road-network.ts';

const SAME_SPOT_M = 1;

/** A line that starts at `from`, joins the nearest road, follows the roads and ends at `to`. */
export function roadPath(from: LatLng, to: LatLng): LatLng[] {
  const [start, end] = [toPoint(from), toPoint(to)];
  const [entry, exit] = [nearestRoad(start), nearestRoad(end)];
  const offRoadMetres = distance(start, entry.at) + distance(exit.at, end);
  if (distance(start, end) <= offRoadMetres)
    return [from, to].map(({ lat, lng }) => ({ lat, lng }));

  const way = entry.segment === exit.segment ? [] : shortestWay(entry.segment[0], exit.segment[0]);
  // A way that runs the length of the first or last segment would double back to its end.
  if (isAt(way[1], entry.segment[1])) way.shift();
  if (isAt(way.at(-2), exit.segment[1])) way.pop();

  const between = [entry.at, ...way, exit.at].filter(
    (point, index, all) => !isAt(all[index - 1] ?? start, point) && !isAt(point, end),
  );
  return [{ lat: from.lat, lng: from.lng }, ...between.map(toLatLng), { lat: to.lat, lng: to.lng }];
}

function isAt(point: Point | undefined, spot: Point): boolean {
  return point !== undefined && distance(point, spot) < SAME_SPOT_M;
}
