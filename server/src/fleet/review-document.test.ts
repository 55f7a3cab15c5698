import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { expect } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  createAcceptedDocument,
  createImage,
  uploadDocument,
} from '@resort-taxi/test/support/documents.ts';
import { pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';

const photoOptions = { kind: 'photo', file: await createImage().jpeg().toBuffer() };

const createPendingDriver = (world) => world.driver({ cab: { verification: 'pending' } });

async function verifyDriver(world, driver) {
  const agent = await world.agent();
  await agent.call(fleetRoutes.verify, { params: { userId: driver.id } });
}

test('a driver without documents can be verified and go online', async ({ world }) => {
  const driver = await createPendingDriver(world);
  await verifyDriver(world, driver);
  const status = await driver.call(driverRoutes.setStatus, { body: { online: true } });
  expect(status).toMatchObject({ online: true, verification: 'verified' });
});

test('verification accepts pending documents but not rejected ones', async ({ world }) => {
  const driver = await createPendingDriver(world);
  await uploadDocument(world, driver, { kind: 'licence' });
  await world.advance(1);
  const params = await uploadDocument(world, driver, { kind: 'insurance' });
  await (await world.agent()).call(documentRoutes.reject, { params, body: { reason: 'Blurry' } });
  await verifyDriver(world, driver);
  expect((await driver.call(documentRoutes.list)).items).toMatchObject([
    { kind: 'licence', reviewStatus: 'accepted' },
    { kind: 'insurance', reviewStatus: 'rejected', rejectionReason: 'Blurry' },
  ]);
});

test('a driver cannot accept their own document', async ({ world }) => {
  const driver = await world.driver();
  const params = await uploadDocument(world, driver);
  expect((await driver.send(documentRoutes.accept, { params })).status).toBe(404);
});

test('an accepted document cannot be rejected', async ({ world }) => {
  const params = await createAcceptedDocument(world, await world.driver());
  const agent = await world.agent();
  await expect(
    agent.call(documentRoutes.reject, { params, body: { reason: 'Blurry' } }),
  ).rejects.toMatchObject({ code: 'document_already_accepted' });
});

test('a review appears in the driver’s history with agent and reason', async ({ world }) => {
  const [driver, agent] = [await world.driver(), await world.agent()];
  const params = await uploadDocument(world, driver);
  await agent.call(documentRoutes.reject, { params, body: { reason: 'Blurry' } });
  const { history } = await agent.call(fleetRoutes.get, { params: { userId: driver.id } });
  expect(history).toMatchObject([
    { action: 'reject_licence', agentName: agent.name, reason: 'Blurry' },
  ]);
});

test('the driver’s rider downloads the accepted photo from photoUrl', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await createAcceptedDocument(world, driver, photoOptions);
  const { rider, trip } = await rideUntil(world, 'accepted', { driver });
  const response = await rider.send({ method: 'GET', path: trip.driver.photoUrl });
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

test('a rider who never rode with the driver cannot download the photo', async ({ world }) => {
  const params = await createAcceptedDocument(world, await world.driver(), photoOptions);
  const { rider } = await rideUntil(world, 'accepted');
  expect((await rider.send(fleetRoutes.photo, { params })).status).toBe(404);
});

test('the photo route serves neither a licence nor an unreviewed photo', async ({ world }) => {
  const { rider, driver } = await rideUntil(world, 'accepted');
  const licence = await createAcceptedDocument(world, driver);
  const unreviewedPhoto = await uploadDocument(world, driver, photoOptions);
  for (const params of [licence, unreviewedPhoto]) {
    expect((await rider.send(fleetRoutes.photo, { params })).status).toBe(404);
  }
});
