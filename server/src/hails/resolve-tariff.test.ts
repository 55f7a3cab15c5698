import { settingsRoutes } from '@resort-taxi/domain/contract/settings.ts';
import { defaultTariff } from '@resort-taxi/domain/fare.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { pickup, startHail } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const raisedTariff = { ...defaultTariff, perKmCents: 300 };

async function raiseTariff(world) {
  const manager = await world.agent();
  await world.advance(60);
  await manager.call(settingsRoutes.update, { body: { fareConfig: raisedTariff, reason: 'Fuel' } });
  await world.advance(60);
}

test('a hail queued before a tariff change keeps the old tariff', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const at = world.clock.now().toISOString();
  await raiseTariff(world);
  expect((await startHail(driver, { at })).tariff).toEqual(defaultTariff);
});

test('a phone that missed a tariff change keeps its tariff', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await raiseTariff(world);
  expect((await startHail(driver, { tariff: defaultTariff })).tariff).toEqual(defaultTariff);
});

test('a tariff that was replaced before the shift is ignored', async ({ world }) => {
  await raiseTariff(world);
  const driver = await world.driver({ at: pickup });
  expect((await startHail(driver, { tariff: defaultTariff })).tariff).toEqual(raisedTariff);
});

test('a tariff that the company never used is ignored', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  expect((await startHail(driver, { tariff: raisedTariff })).tariff).toEqual(defaultTariff);
});
