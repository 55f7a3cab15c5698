import { randomUUID } from 'node:crypto';
import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';

export const chalet = { label: 'Cedar Chalet', lat: 50.0942, lng: -122.9893 };

export const addPlace = (agent, fields = {}) =>
  agent.call(placeRoutes.add, { body: { id: randomUUID(), ...chalet, ...fields } });

export const updatePlace = (agent, place, fields) =>
  agent.call(placeRoutes.update, { params: { id: place.id }, body: { ...place, ...fields } });

export const retirePlace = (agent, { id }) => agent.call(placeRoutes.retire, { params: { id } });

export async function findPlace(client, label) {
  const { items } = await client.call(placeRoutes.list);
  return items.find((place) => place.label === label);
}
