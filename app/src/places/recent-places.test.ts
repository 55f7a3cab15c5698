import { expect, test } from 'vitest';
import { listRecentPlaces } from './recent-places.ts';

const hotel = { label: 'Hotel', lat: 50.1163, lng: -122.946 };
const lift = { label: 'Lift', lat: 50.094, lng: -122.989 };
const shop = { label: 'Shop', lat: 50.126, lng: -122.957 };
const airport = { label: 'Airport', lat: 49.1947, lng: -123.1792 };
const trips = [
  { pickup: hotel, dropoff: lift },
  { pickup: hotel, dropoff: airport },
  { pickup: shop, dropoff: hotel },
];

test('the three newest places are offered, each once', () => {
  expect(listRecentPlaces(trips, 'dropoff', null)).toEqual([lift, hotel, airport]);
});

test('where the rider stands is left out, so the way back comes first', () => {
  expect(listRecentPlaces(trips, 'dropoff', lift)).toEqual([hotel, airport, shop]);
});

test('a destination beyond the pick-up area is not offered as a pick-up', () => {
  expect(listRecentPlaces(trips, 'pickup', null)).toEqual([lift, hotel, shop]);
});
