import { min, pairs } from 'd3-array';
import createGraph, { type Graph } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { distance, nearestOnSegment, type Point } from './plane.ts';
import { roads } from './roads.ts';

/** A short straight piece of road. */
interface Segment {
  ends: [Point, Point];
  length: number;
  /** How much longer a metre of it takes than a metre of highway. */
  slowness: number;
}

const segments = roads.flatMap(({ points, grade }) =>
  pairs(points).map((ends): Segment => ({
    ends,
    length: distance(...ends),
    slowness: grade === 'highway' ? 1 : 1.4,
  })),
);

const router = aStar(graphOf(segments), {
  distance: (from, to, link) => distance(from.data, to.data) * link.data.slowness,
  heuristic: (from, to) => distance(from.data, to.data),
});

function graphOf(links: Segment[]): Graph<Point, Segment> {
  const graph = createGraph<Point, Segment>();
  for (const link of links) {
    for (const end of link.ends) graph.addNode(end.join(), end);
    graph.addLink(link.ends[0].join(), link.ends[1].join(), link);
  }
  return graph;
}

/** Leaves out the segments that are certainly farther from `point` than the start of another. */
function listNearSegments(point: Point): Segment[] {
  const getStartDistance = ({ ends }: Segment): number => distance(point, ends[0]);
  const upperBound = min(segments, getStartDistance) ?? Infinity;
  return segments.filter((segment) => getStartDistance(segment) - segment.length <= upperBound);
}

/** The nearest point on any road, and the ends of the segment that it lies on. */
export function nearestRoad(point: Point): { at: Point; segment: Segment['ends'] } {
  return listNearSegments(point)
    .map(({ ends: segment }) => {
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
