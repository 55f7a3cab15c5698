import type { ColorName } from '../tokens.ts';
import type { MapLine } from './map-props.ts';

interface Stroke {
  id: string;
  kind: MapLine['kind'];
  color: ColorName;
  width: number;
  /** The distance from dot to dot of a dotted line. */
  dotPitch?: number;
}

/** From the bottom up. */
export const lineStrokes: readonly Stroke[] = [
  { id: 'driven-casing', kind: 'driven', color: 'surface', width: 8 },
  { id: 'route-casing', kind: 'route', color: 'surface', width: 9 },
  { id: 'route', kind: 'route', color: 'accent', width: 5 },
  { id: 'driven', kind: 'driven', color: 'muted', width: 5 },
  { id: 'unsent', kind: 'unsent', color: 'warn', width: 5, dotPitch: 10 },
];

export function linesOfKind(lines: readonly MapLine[], kind: MapLine['kind']): MapLine['points'][] {
  return lines
    .filter((line) => line.kind === kind && line.points.length > 1)
    .map(({ points }) => points);
}
