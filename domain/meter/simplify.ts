import { getDistance, type Point } from './plane.ts';

/** Douglas-Peucker is quadratic at worst, so a long line is simplified in chunks of this size. */
const CHUNK_STEP_COUNT = 256;

/** How far, in metres, the `furthest` point `between` two vertices may lie from their segment. */
type GetTolerance<P> = (between: readonly P[], furthest: P) => number;

/**
 * How far each of the points `between` is from a forward movement along the segment `from`-`to`.
 * A cab that doubles back stays on the segment, so half of the distance it went back counts too.
 */
function listOffsets(between: readonly Point[], from: Point, to: Point): number[] {
  const lengthM = getDistance(from, to);
  const east = (to.x - from.x) / (lengthM || 1);
  const north = (to.y - from.y) / (lengthM || 1);
  let maxProgressM = 0;
  return between.map((point) => {
    const [x, y] = [point.x - from.x, point.y - from.y];
    const progressM = Math.min(Math.max(x * east + y * north, 0), lengthM);
    maxProgressM = Math.max(maxProgressM, progressM);
    const distanceM = Math.sqrt((x - progressM * east) ** 2 + (y - progressM * north) ** 2);
    return Math.max(distanceM, (maxProgressM - progressM) / 2);
  });
}

/** The vertices of the simplified `line`, without its first point. */
function findVertices<P extends Point>(line: readonly P[], getTolerance: GetTolerance<P>): P[] {
  const from = line[0];
  const to = line.at(-1);
  if (!from || !to || line.length < 3) return line.slice(1);
  const between = line.slice(1, -1);
  const offsets = listOffsets(between, from, to);
  const maxOffset = Math.max(...offsets);
  const splitIndex = offsets.indexOf(maxOffset) + 1;
  if (maxOffset <= getTolerance(between, line[splitIndex] as P)) return [to];
  return [
    ...findVertices(line.slice(0, splitIndex + 1), getTolerance),
    ...findVertices(line.slice(splitIndex), getTolerance),
  ];
}

/** Douglas-Peucker simplification with a tolerance that varies along the line. */
export function simplifyLine<P extends Point>(
  line: readonly P[],
  getTolerance: GetTolerance<P>,
): P[] {
  const vertices = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += CHUNK_STEP_COUNT) {
    vertices.push(...findVertices(line.slice(start, start + CHUNK_STEP_COUNT + 1), getTolerance));
  }
  return vertices;
}
