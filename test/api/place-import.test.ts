import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { addPlace, chalet, findPlace, retirePlace } from '../support/places.ts';

const chaletCsv = 'label,lat,lng\nCedar Chalet,50.1,-122.9\n';

const importCsv = (agent, file, query = {}) =>
  agent.call(placeRoutes.importCsv, { file, query, headers: { 'content-type': 'text/csv' } });
const exportCsv = async (agent) => (await agent.send(placeRoutes.exportCsv)).text();

test('an import adds a place with a new label', async ({ world }) => {
  const manager = await world.agent();
  expect(await importCsv(manager, chaletCsv)).toMatchObject({ addedCount: 1, updatedCount: 0 });
  expect(await findPlace(manager, chalet.label)).toMatchObject({ lat: 50.1, lng: -122.9 });
});

test('an import updates by label and keeps the fields that it has no column for', async ({
  world,
}) => {
  const manager = await world.agent();
  const place = await addPlace(manager, {
    kind: 'lodging',
    aliases: ['Cedars'],
    pickupNote: 'Gate',
  });
  expect(await importCsv(manager, chaletCsv)).toMatchObject({ addedCount: 0, updatedCount: 1 });
  expect(await findPlace(manager, chalet.label)).toEqual({ ...place, lat: 50.1, lng: -122.9 });
});

test('an import restores a retired place that it names', async ({ world }) => {
  const manager = await world.agent();
  const place = await addPlace(manager);
  await retirePlace(manager, place);
  expect(await importCsv(manager, chaletCsv)).toMatchObject({ restoredCount: 1 });
  expect(await findPlace(manager, chalet.label)).toMatchObject({ id: place.id });
});

test('a preview reports the changes and makes none', async ({ world }) => {
  const manager = await world.agent();
  const { changes } = await importCsv(manager, chaletCsv, { preview: 1 });
  expect(changes).toMatchObject([{ row: 2, action: 'add', after: { label: chalet.label } }]);
  expect(await findPlace(manager, chalet.label)).toBeUndefined();
});

test('one invalid row stops the whole import', async ({ world }) => {
  const manager = await world.agent();
  await expect(importCsv(manager, `${chaletCsv}Hut,-122.9,50.1`)).rejects.toMatchObject({
    status: 422,
    errors: [{ row: 3, message: expect.stringContaining('swapped') }],
  });
  expect(await findPlace(manager, chalet.label)).toBeUndefined();
});

test('20,000 rows are imported', async ({ world }) => {
  const manager = await world.agent();
  const rows = Array.from({ length: 20_000 }, (_, index) => `Chalet ${index},50.1,-122.9`);
  await importCsv(manager, ['label,lat,lng', ...rows].join('\n'));
  const { items } = await manager.call(placeRoutes.list);
  expect(items.length).toBe(bundledPlaces.length + 20_000);
});

test('importing the export changes nothing', async ({ world }) => {
  const manager = await world.agent();
  expect(await importCsv(manager, await exportCsv(manager))).toMatchObject({
    changes: [],
    unchangedCount: bundledPlaces.length,
  });
});

test('the export keeps a formula as text and a longitude as a number', async ({ world }) => {
  const manager = await world.agent();
  await addPlace(manager, { label: '=1+1' });
  expect(await exportCsv(manager)).toContain("\r\n'=1+1,50.0942,-122.9893,");
});

test('an agent who is not a manager cannot import', async ({ world }) => {
  const agent = await world.agent({ isManager: false });
  await expect(importCsv(agent, chaletCsv)).rejects.toMatchObject({ status: 403 });
});
