import { getDistanceToSegment, type Point } from './plane.ts';

/** Douglas-Peucker is quadratic at worst, so a long line is simplified in chunks of this size. */
const CHUNK_STEP_COUNT = 256;

/** How far, in metres, the points `between` two vertices may lie from the segment joining them. */
type GetTolerance<P> = (between: readonly P[]) => number;

/** The vertices of the simplified `line`, without its first point. */
function findVertices<P extends Point>(line: readonly P[], getTolerance: GetTolerance<P>): P[] {
  const from = line[0];
  const to = line.at(-1);
  if (!from || !to || line.length < 3) return line.slice(1);
  const between = line.slice(1, -1);
  const offsets = between.map((point) => getDistanceToSegment(point, from, to));
  const maxOffset = Math.max(...offsets);
  if (maxOffset <= getTolerance(between)) return [to];
  const splitIndex = offsets.indexOf(maxOffset) + 1;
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
