import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { blur2, range } from 'd3-array';
import { contours } from 'd3-contour';
import { Delaunay } from 'd3-delaunay';
import type { Feature } from 'geojson';
import { distance, toPoint, type Point } from '../roads/plane.ts';
import { MOUNTAINS_END, roads } from '../roads/roads.ts';
import { shape } from './features.ts';
import { waters } from './waters.ts';

// The hills are made up: the ground simply rises with the distance from any road, place or shore.

const CELLS = 420;
const FINEST_CELL_M = 42;
const STRETCH_M = 1500;
const CONTOURS = 22;

/** Cells widen away from the town centre, so one small grid covers both a street and the coast. */
function cellToMetres(cell: number): number {
  return STRETCH_M * Math.sinh(((cell - CELLS / 2) * FINEST_CELL_M) / STRETCH_M);
}

/** Ridges and gullies, between -1 and 1, that widen as the cells do. */
function folds([x, y]: Point): number {
  const fromCentreM = Math.hypot(x, y);
  const scale = (Math.asinh(fromCentreM / STRETCH_M) * 8) / fromCentreM;
  const [u, v] = [x * scale, y * scale];
  return (Math.sin(u + 2 * Math.sin(v / 2.3)) + Math.sin(v + 2 * Math.sin(u / 2.7))) / 2;
}

/** In contours above the edge of the forest. */
function heightAt([x, y]: Point, fromValleyM: number, fold: number): number {
  const valleyWidthM = 160 + Math.hypot(x, y) / 60;
  const slope = Math.log((fromValleyM / valleyWidthM + 3) / 4) * 9;
  const upland = Math.min(1, Math.max(0, 0.5 + fold / 4 + (y - MOUNTAINS_END) / 14_000));
  return (slope + 2) * upland - 2 + fold * 0.55;
}

/** Each contour as a shape, with its `level`. Level 0 is the forest's edge. */
export function terrain(): Feature[] {
  const valley = [
    ...roads.flatMap(({ points }) => points),
    ...waters.flatMap(({ shore }) => shore),
    ...bundledPlaces.map(toPoint),
  ];
  const index = Delaunay.from(valley);
  let nearest = 0;
  const heights = Array.from({ length: CELLS * CELLS }, (_, cell) => {
    const [column, row] = [cell % CELLS, Math.floor(cell / CELLS)];
    const point: Point = [cellToMetres(column + 0.5), cellToMetres(row + 0.5)];
    nearest = index.find(...point, nearest);
    return heightAt(point, distance(point, valley[nearest] ?? point), folds(point));
  });
  blur2({ data: heights, width: CELLS }, 1.5);

  return contours()
    .size([CELLS, CELLS])
    .thresholds(range(CONTOURS))(heights)
    .flatMap(({ value: level, coordinates }) =>
      coordinates.map((rings) =>
        shape(
          rings.map((ring) => ring.map((cell) => cell.map(cellToMetres) as Point)),
          { level },
        ),
      ),
    );
}
