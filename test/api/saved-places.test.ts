import { randomUUID } from 'node:crypto';
import {
  MAX_SAVED_PLACE_COUNT,
  savedPlaceRoutes,
} from '@resort-taxi/domain/contract/saved-places.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { addPlace, chalet, updatePlace } from '../support/places.ts';

const savePlace = (rider, { id = randomUUID(), name = 'My hotel', place = chalet } = {}) =>
  rider.call(savedPlaceRoutes.save, { params: { id }, body: { name, place } });
const removePlace = (rider, { id }) => rider.call(savedPlaceRoutes.remove, { params: { id } });
const listSavedPlaces = async (rider) => (await rider.call(savedPlaceRoutes.list)).items;

test('places are listed in the order that they were saved', async ({ world }) => {
  const rider = await world.rider();
  const hotel = await savePlace(rider);
  const work = await savePlace(rider, { name: 'Work' });
  expect(await listSavedPlaces(rider)).toEqual([hotel, work]);
});

test('saving under the same id replaces the saved place', async ({ world }) => {
  const rider = await world.rider();
  const { id } = await savePlace(rider);
  await savePlace(rider, { id, name: 'Home' });
  expect(await listSavedPlaces(rider)).toEqual([{ id, name: 'Home', place: chalet }]);
});

test('a removed place is no longer listed', async ({ world }) => {
  const rider = await world.rider();
  await removePlace(rider, await savePlace(rider));
  expect(await listSavedPlaces(rider)).toEqual([]);
});

test('a saved place follows an agent’s correction of the listed place', async ({ world }) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const listedPlace = await addPlace(agent);
  await savePlace(rider);
  const corrected = { label: 'Cedar Lodge', lat: 50.095, lng: -122.99 };
  await updatePlace(agent, listedPlace, corrected);
  expect(await listSavedPlaces(rider)).toMatchObject([{ place: corrected }]);
});

test('another rider cannot read, change or remove a saved place', async ({ world }) => {
  const [owner, otherRider] = [await world.rider(), await world.rider()];
  const saved = await savePlace(owner);
  expect(await listSavedPlaces(otherRider)).toEqual([]);
  await expect(savePlace(otherRider, { id: saved.id, name: 'Mine' })).rejects.toMatchObject({
    status: 404,
  });
  await removePlace(otherRider, saved);
  expect(await listSavedPlaces(owner)).toEqual([saved]);
});

test('a place outside the service area is refused', async ({ world }) => {
  const place = { label: 'Toronto', lat: 43.65, lng: -79.38 };
  await expect(savePlace(await world.rider(), { place })).rejects.toMatchObject({
    code: 'outside_service_area',
  });
});

test('a place beyond the limit is refused', async ({ world }) => {
  const rider = await world.rider();
  for (let count = 0; count < MAX_SAVED_PLACE_COUNT; count++) await savePlace(rider);
  await expect(savePlace(rider)).rejects.toMatchObject({ code: 'too_many_saved_places' });
});
