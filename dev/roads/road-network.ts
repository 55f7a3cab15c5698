import createGraph, { type Graph } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { distance, nearestOnSegment, type Point } from './plane.ts';
import { roads } from './roads.ts';

type Segment = [Point, Point];

const segments = roads.flatMap(({ points }) =>
  points.flatMap((point, index): Segment[] => {
    const next = points[index + 1];
    return next ? [[point, next]] : [];
  }),
);

const router = aStar(graphOf(segments), {
  distance: (from, to) => distance(from.data, to.data),
  heuristic: (from, to) => distance(from.data, to.data),
});

function graphOf(links: Segment[]): Graph<Point> {
  const graph = createGraph<Point>();
  for (const point of links.flat()) graph.addNode(point.join(), point);
  for (const [from, to] of links) graph.addLink(from.join(), to.join());
  return graph;
}

/** The nearest point on any road, and the short straight piece that it lies on. */
export function nearestRoad(point: Point): { at: Point; segment: Segment } {
  return segments
    .map((segment) => {
      const at = nearestOnSegment(point, ...segment);
      return { at, segment, metres: distance(point, at) };
    })
    .reduce((nearest, other) => (other.metres < nearest.metres ? other : nearest));
}

/** The shortest way between the ends of two segments, both included. */
export function shortestWay(from: Point, to: Point): Point[] {
  // The router lists a path backwards.
  return router.find(to.join(), from.join()).map(({ data }) => data);
}
