import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { curveThrough } from './curve.ts';
import { distance, toPoint, type Point } from './plane.ts';
import listed from './roads.json' with { type: 'json' };

/** South of this line, the land is flat and the roads are straight. */
export const [, MOUNTAINS_END] = toPoint(bundledPlace('Grouse Mountain Skyride'));
const LONGEST_STRAIGHT_M = 400;
const WIDEST_BEND_M = 250;

/** No mountain road runs straight for long, so a long stretch gets a gentle S. */
function withBends(stops: Point[]): Point[] {
  return stops.flatMap((stop, index) => {
    const next = stops[index + 1] ?? stop;
    const [[x, y], metres] = [stop, distance(stop, next)];
    if (metres < LONGEST_STRAIGHT_M || y < MOUNTAINS_END) return [stop];
    const [dx, dy] = [next[0] - x, next[1] - y];
    const swing = Math.min(0.04, WIDEST_BEND_M / metres);
    const bend = (along: number, aside: number): Point => [
      x + dx * along - dy * aside,
      y + dy * along + dx * aside,
    ];
    return [stop, bend(1 / 3, -swing), bend(2 / 3, swing)];
  });
}

/** Each road as a curve through the places along it. Roads meet where they share a place. */
export const roads = listed.map(({ name, grade, via }) => ({
  name,
  grade,
  points: curveThrough(withBends(via.map((label) => toPoint(bundledPlace(label))))),
}));
