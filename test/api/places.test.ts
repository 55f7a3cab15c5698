import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { addPlace, chalet, findPlace, retirePlace, updatePlace } from '../support/places.ts';

test('a new database lists the bundled places', async ({ world }) => {
  const rider = await world.rider();
  const { items } = await rider.call(placeRoutes.list);
  const compareLabels = (a, b) => a.label.localeCompare(b.label);
  expect(items.toSorted(compareLabels)).toMatchObject(bundledPlaces.toSorted(compareLabels));
});

test('riders get an added place with its other names and pick-up note', async ({ world }) => {
  const details = { aliases: ['The Cedars'], pickupNote: 'Lower door' };
  await addPlace(await world.agent({ isManager: false }), details);
  expect(await findPlace(await world.rider(), chalet.label)).toMatchObject({
    ...chalet,
    ...details,
  });
});

test('a repeated add returns the first result', async ({ world }) => {
  const agent = await world.agent();
  const place = await addPlace(agent);
  expect(await addPlace(agent, { id: place.id, label: 'Other' })).toEqual(place);
});

test('a place keeps its id when it is renamed and moved', async ({ world }) => {
  const agent = await world.agent();
  const place = await addPlace(agent);
  await updatePlace(agent, place, { label: 'Cedar Lodge', lat: 50.1 });
  expect(await findPlace(agent, 'Cedar Lodge')).toMatchObject({ id: place.id, lat: 50.1 });
});

test('a change gives the list a new version', async ({ world }) => {
  const agent = await world.agent();
  const { version } = await agent.call(placeRoutes.list);
  expect(await agent.call(placeRoutes.getVersion)).toEqual({ version });
  await addPlace(agent);
  expect(await agent.call(placeRoutes.getVersion)).not.toEqual({ version });
});

test('a change is announced to connected riders', async ({ world }) => {
  const socket = await (await world.rider()).connect();
  await addPlace(await world.agent());
  expect(await socket.next({ type: 'changed' })).toMatchObject({ topic: 'places' });
});

test('a retired place moves to the retired list', async ({ world }) => {
  const agent = await world.agent();
  const place = await addPlace(agent);
  await retirePlace(agent, place);
  expect(await findPlace(agent, place.label)).toBeUndefined();
  expect(await agent.call(placeRoutes.listRetired)).toEqual({ items: [place] });
});

test('a retired place can be restored', async ({ world }) => {
  const agent = await world.agent();
  const place = await addPlace(agent);
  await retirePlace(agent, place);
  await agent.call(placeRoutes.restore, { params: { id: place.id } });
  expect(await findPlace(agent, place.label)).toEqual(place);
});

test('a label that differs only in case or accents is refused', async ({ world }) => {
  const adding = addPlace(await world.agent(), { label: 'FAIRMONT Château Whistler' });
  await expect(adding).rejects.toMatchObject({ code: 'label_taken' });
});

test('a place outside the service area is refused', async ({ world }) => {
  const adding = addPlace(await world.agent(), { lat: 43.65, lng: -79.38 });
  await expect(adding).rejects.toMatchObject({ code: 'outside_service_area' });
});

test('a rider cannot add a place', async ({ world }) => {
  await expect(addPlace(await world.rider())).rejects.toMatchObject({ status: 403 });
});
