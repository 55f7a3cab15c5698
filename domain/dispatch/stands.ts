import type { Place } from '../geo.ts';
import { bundledPlace } from '../places/bundled-places.ts';

/** Where a driver may be advised to wait: a well-known place in each part of the valley. */
export const townStands: readonly Place[] = [
  'Whistler Village',
  'Upper Village',
  'Lost Lake Road',
  'Nesters Mall',
  'Myrtle Philip School',
  'Spruce Grove Park',
  'Meadow Park Sports Centre',
  'Emerald Estates',
  'Alta Vista',
  'Nordic Drive',
  'Creekside Village',
  'Spring Creek School',
  'Function Junction',
  'Cheakamus Crossing',
]
  .map(bundledPlace)
  .map(({ label, lat, lng }) => ({ label, lat, lng }));
