import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { curveThrough } from './curve.ts';
import { toPoint } from './plane.ts';
import listed from './roads.json';

/** Each road as a curve through the places along it. Roads meet where they share a place. */
export const roads = listed.map(({ name, grade, via }) => ({
  name,
  grade,
  points: curveThrough(via.map((label) => toPoint(bundledPlace(label)))),
}));
