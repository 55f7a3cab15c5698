import { expect, test } from 'vitest';
import { journeyProblem } from './service-area.ts';
import { town } from './town.ts';

const { centre } = town;
const pemberton = { lat: 50.322028, lng: -122.80505 };
const squamish = { lat: 49.701634, lng: -123.155812 };
const airport = { lat: 49.194702, lng: -123.178038 };

test.each([
  ['from Pemberton', pemberton, centre, null],
  ['to the airport', centre, airport, null],
  ['from Squamish', squamish, centre, 'outside_service_area'],
  ['to Seattle', centre, { lat: 47.6, lng: -122.33 }, 'outside_service_area'],
  [
    'to the far side of the globe',
    centre,
    { lat: -centre.lat, lng: centre.lng + 180 },
    'outside_service_area',
  ],
  ['of 99 m', centre, { ...centre, lat: centre.lat + 0.00089 }, 'too_close'],
  ['of 101 m', centre, { ...centre, lat: centre.lat + 0.00091 }, null],
])('a journey %s', (_, pickup, dropoff, problem) => {
  expect(journeyProblem(pickup, dropoff)).toBe(problem);
});
