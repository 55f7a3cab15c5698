import { offLine, type Point } from './plane.ts';

/** Douglas-Peucker is quadratic at worst, so a long line is taken in pieces of this many hops. */
const PIECE_HOPS = 256;

/** How far, in metres, the points between two others may stray without the cab having turned. */
type Tolerance<P> = (between: readonly P[]) => number;

/** The bends of a line and its last point. */
function bendsOf<P extends Point>(line: readonly P[], tolerance: Tolerance<P>): P[] {
  const from = line[0];
  const to = line.at(-1);
  if (!from || !to || line.length < 3) return line.slice(1);
  const between = line.slice(1, -1);
  const offsets = between.map((point) => offLine(point, from, to));
  const widest = Math.max(...offsets);
  if (widest <= tolerance(between)) return [to];
  const bend = offsets.indexOf(widest) + 1;
  return bendsOf(line.slice(0, bend + 1), tolerance).concat(bendsOf(line.slice(bend), tolerance));
}

/** Douglas-Peucker, with a tolerance that may differ from one part of the line to the next. */
export function straighten<P extends Point>(line: readonly P[], tolerance: Tolerance<P>): P[] {
  const kept = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += PIECE_HOPS) {
    kept.push(...bendsOf(line.slice(start, start + PIECE_HOPS + 1), tolerance));
  }
  return kept;
}
